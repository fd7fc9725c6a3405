package landing

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"wishbow/server/internal/config"
)

type jsonObject = map[string]any

// registerAssociationFiles adds the file of each platform that site configures.
func registerAssociationFiles(router *echo.Echo, site config.Site) {
	if site.AppleTeamID != "" {
		router.Match(readMethods, "/.well-known/apple-app-site-association", newJSONHandler(jsonObject{
			"applinks": jsonObject{
				"details": []jsonObject{{
					"appIDs":     []string{site.AppleTeamID + "." + config.AppID},
					"components": []jsonObject{{"/": "/" + shareLinkKind + "/*"}, {"/": "/" + inviteLinkKind + "/*"}},
				}},
			},
		}))
	}
	if len(site.AndroidCertificateFingerprints) > 0 {
		router.Match(readMethods, "/.well-known/assetlinks.json", newJSONHandler([]jsonObject{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": jsonObject{
				"namespace":                "android_app",
				"package_name":             config.AppID,
				"sha256_cert_fingerprints": site.AndroidCertificateFingerprints,
			},
		}}))
	}
}

func newJSONHandler(document any) echo.HandlerFunc {
	return allowCaching(func(c *echo.Context) error {
		return c.JSON(http.StatusOK, document)
	})
}
