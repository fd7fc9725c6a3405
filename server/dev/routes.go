package main

import (
	"net/http"
	"time"

	"github.com/labstack/echo/v5"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
	"wishbow/server/internal/app"
	"wishbow/server/internal/auth"
)

// pushSend is one entry of GET /dev/push-sends.
type pushSend struct {
	api.Reminder
	Token  string `json:"token"`
	UserID string `json:"userId"`
}

func registerDevRoutes(instance *app.App, standIns *standIns) {
	instance.Router.GET("/dev/sign-in-code", func(c *echo.Context) error {
		email, err := auth.NormalizeEmail(c.QueryParam("email"))
		if err != nil {
			return err
		}
		code := standIns.mailbox.GetLastCode(email)
		if code == "" {
			return apierror.New(api.ErrorCodeNotFound, "No code has been sent to this address since the server started.")
		}
		return c.JSON(http.StatusOK, map[string]string{"code": code})
	})

	instance.Router.PUT("/dev/clock", func(c *echo.Context) error {
		var body struct {
			OffsetSeconds float64 `json:"offsetSeconds"`
		}
		if err := echo.BindBody(c, &body); err != nil {
			return err
		}
		standIns.clock.SetOffset(time.Duration(body.OffsetSeconds * float64(time.Second)))
		if err := instance.RunJobs(c.Request().Context()); err != nil {
			return err
		}
		return c.NoContent(http.StatusNoContent)
	})

	instance.Router.GET("/dev/push-sends", func(c *echo.Context) error {
		sends := []pushSend{}
		for _, message := range standIns.push.GetMessages() {
			sends = append(sends, pushSend{Reminder: message.Reminder, Token: message.Token, UserID: message.UserID})
		}
		return c.JSON(http.StatusOK, sends)
	})

	instance.Router.GET("/dev/operator/:page", func(c *echo.Context) error {
		return c.String(http.StatusOK, "In production, this link opens the operator's "+c.Param("page")+" page.")
	})
}
