package weblink

import (
	"slices"
	"strings"
)

// clickIDParameters identify an advertising click or a newsletter recipient.
var clickIDParameters = []string{
	"_ga", "_gl", "awc", "cjevent", "dclid", "epik", "fbclid", "gad_campaignid", "gad_source",
	"gbraid", "gclid", "gclsrc", "igsh", "igshid", "irclickid", "li_fat_id", "mc_cid", "mc_eid",
	"msclkid", "rdt_cid", "sccid", "srsltid", "ttclid", "twclid", "wbraid", "yclid",
}

// removeTrackingParameters keeps the order and encoding of the other parameters in rawQuery.
func removeTrackingParameters(rawQuery string) string {
	parameters := slices.DeleteFunc(strings.Split(rawQuery, "&"), func(parameter string) bool {
		name, _, _ := strings.Cut(strings.ToLower(parameter), "=")
		// Otherwise each name that trimPunctuation exposes would cost Extract another pass.
		name = strings.TrimRight(name, sentencePunctuation+")]")
		return parameter == "" || strings.HasPrefix(name, "utm_") || slices.Contains(clickIDParameters, name)
	})
	return strings.Join(parameters, "&")
}
