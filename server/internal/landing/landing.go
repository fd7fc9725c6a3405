// Package landing serves what a browser sees of a shared link, and the files that let phones
// open such links in the app. It has no database access, so a page cannot reveal whether a token is valid.
package landing

import (
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/labstack/echo/v5"

	"wishbow/server/api"
	"wishbow/server/internal/config"
	"wishbow/server/internal/locale"
)

// The first path segment of each kind of link.
const (
	shareLinkKind  = "l"
	inviteLinkKind = "i"
)

const pageSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

var (
	//go:embed page.html
	pageHTML     string
	pageTemplate = template.Must(template.New("page").Parse(pageHTML))

	//go:embed static
	staticFiles embed.FS

	readMethods = []string{http.MethodGet, http.MethodHead}
)

// Options configures the routes.
type Options struct {
	Site      config.Site
	PublicURL string
	// AppLinkPrefix precedes "l/<token>" in the target of the page's button.
	AppLinkPrefix string
}

type pageData struct {
	Options
	Language api.Language
	Text     pageText
	Link     linkText
	AppURL   template.URL
}

// RegisterRoutes adds the link pages, their assets, the legal redirects and the association files to router.
func RegisterRoutes(router *echo.Echo, options Options) {
	for _, kind := range []string{shareLinkKind, inviteLinkKind} {
		router.Match(readMethods, "/"+kind+"/*", newPageHandler(kind, options))
	}
	router.StaticFS("/static/", echo.MustSubFS(staticFiles, "static"), allowCaching)
	router.Match(readMethods, "/privacy", newRedirectHandler(options.Site.PrivacyURL))
	router.Match(readMethods, "/imprint", newRedirectHandler(options.Site.ImprintURL))
	registerAssociationFiles(router, options.Site)
}

func newPageHandler(kind string, options Options) echo.HandlerFunc {
	return func(c *echo.Context) error {
		language := locale.DetectLanguage(c.Request())
		text := textsByLanguage[language]
		token, _, _ := strings.Cut(c.Param("*"), "/")

		var page strings.Builder
		err := pageTemplate.Execute(&page, pageData{
			Options:  options,
			Language: language,
			Text:     text,
			Link:     text.linksByKind[kind],
			// html/template would replace a custom scheme in a plain string.
			AppURL: template.URL(options.AppLinkPrefix + kind + "/" + url.PathEscape(token)),
		})
		if err != nil {
			return fmt.Errorf("render landing page: %w", err)
		}
		c.Response().Header().Set(echo.HeaderContentSecurityPolicy, pageSecurityPolicy)
		return c.HTML(http.StatusOK, page.String())
	}
}

func newRedirectHandler(location string) echo.HandlerFunc {
	return func(c *echo.Context) error {
		return c.Redirect(http.StatusFound, location)
	}
}

func allowCaching(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "public, max-age=3600")
		return next(c)
	}
}
