package httpapi

import (
	"fmt"
	"net/http"
	"strconv"
	"sync"

	"github.com/labstack/echo/v5"
	"github.com/segmentio/encoding/json"

	"wishbow/server/api"
)

var listBodyPool = sync.Pool{New: func() any { return new([]byte) }}

// listResponse writes the same JSON as api.GetList200JSONResponse. GET /lists/{id} is the one hot
// route, and the generated type spends most of it in encoding/json and on a new buffer for each body.
type listResponse struct {
	list *api.ListDetail
}

func (r listResponse) VisitGetListResponse(w http.ResponseWriter) (err error) {
	body := listBodyPool.Get().(*[]byte)
	defer listBodyPool.Put(body)
	if *body, err = json.Append((*body)[:0], r.list, json.EscapeHTML); err != nil {
		return fmt.Errorf("encode list: %w", err)
	}
	w.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	w.Header().Set(echo.HeaderContentLength, strconv.Itoa(len(*body)))
	_, err = w.Write(*body)
	return err
}
