package apptest

import (
	"strings"
	"sync"
)

// LogBuffer collects the log output of servers.
type LogBuffer struct {
	mutex  sync.Mutex
	output strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.output.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.output.String()
}

// GetErrorLines returns the lines of level ERROR.
func (b *LogBuffer) GetErrorLines() []string {
	var errorLines []string
	for line := range strings.Lines(b.String()) {
		if strings.Contains(line, `"level":"ERROR"`) {
			errorLines = append(errorLines, line)
		}
	}
	return errorLines
}
