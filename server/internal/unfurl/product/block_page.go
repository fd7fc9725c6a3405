package product

import (
	"regexp"
	"slices"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

// blockTitlePattern matches the titles of bot checks, consent walls, sign-in and error pages.
var blockTitlePattern = regexp.MustCompile(`(?i)` + strings.Join([]string{
	`captcha|robot check|robot or human|not a robot|kein roboter|are you (?:a )?(?:human|robot)|you are (?:a )?human`,
	`just a moment|one moment, please|einen moment|nur einen moment|^un instant|attention required|checking your browser`,
	`pardon our interruption|security check|sicherheits(?:abfrage|überprüfung|prüfung)|human verification|bot (?:detection|protection)`,
	`access (?:to this page has been |is )?(?:denied|restricted|blocked)|you have been blocked|request (?:rejected|blocked|unsuccessful)`,
	`zugriff (?:verweigert|blockiert)|accès refusé|acceso denegado|accesso negato|toegang geweigerd|unusual traffic|too many requests`,
	`before you continue|bevor (?:sie|du) .*(?:weiter|fortf)|avant de continuer|we value your privacy|your privacy choices|(?:we use|wir verwenden) cookies`,
	`(?:cookie|privacy|datenschutz)[- ]?(?:consent|settings|preferences|notice|einstellungen|hinweis|zustimmung)`,
	`(?:enable|activate) (?:javascript|cookies)|javascript is (?:disabled|required)|service unavailable|waiting room|(?:page|product) not found`,
	`(?:seite|produkt|artikel) (?:wurde )?nicht gefunden|page introuvable|^(?:error |fehler )?(?:403|404|503)(?:$|\W+(?:error|forbidden|not found))`,
	`^(?:blocked|consent|cookies|error|forbidden|not found|log ?in|sign[ -]in|anmelden|loading|redirecting)\W*$`,
}, "|"))

// isBlockPage reports whether the shop answered with a wall in place of the product. A page that
// declares a product is never one, whatever the product is called.
func isBlockPage(page *page, sources []evidence) bool {
	if slices.ContainsFunc(sources, func(source evidence) bool { return len(source.names)+len(source.prices) > 0 }) {
		return false
	}
	if strings.HasPrefix(page.url.Hostname(), "consent.") || page.root.Find(isChallengeElement) != nil {
		return true
	}
	titles := slices.Clone(page.titles)
	// The h1 of a cookie banner on a product page is not the only one.
	if h1 := getSole(page.mainHeadings); h1 != nil && page.getMeta("og:title") == "" {
		titles = append(titles, h1.Text())
	}
	return slices.ContainsFunc(titles, blockTitlePattern.MatchString)
}

// isChallengeElement matches full-page challenges, and not the CAPTCHA of a review or newsletter form.
func isChallengeElement(node *dom.Node) bool {
	switch node.Attribute("id") {
	case "challenge-form", "challenge-running", "px-captcha", "sec-if-cpt-container":
		return true
	}
	return node.Tag == "form" && strings.Contains(node.Attribute("action"), "validateCaptcha") ||
		node.Tag == "iframe" && containsAny(node.Attribute("src"), "captcha-delivery.com", "_Incapsula_Resource")
}
