package images

import "os"

// SetWriteFile replaces the function that writes image files, to simulate a failing disk.
func (s *Store) SetWriteFile(writeFile func(path string, data []byte, mode os.FileMode) error) {
	s.writeFile = writeFile
}
