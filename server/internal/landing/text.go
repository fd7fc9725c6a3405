package landing

import "wishbow/server/api"

type step struct {
	Title  string
	Detail string
}

// linkText is the wording that differs between a share link and a co-host invite.
type linkText struct {
	Heading string
	Summary string
	Reopen  step
}

type pageText struct {
	// linksByKind is keyed by the first path segment of the link.
	linksByKind  map[string]linkText
	OpenApp      string
	DesktopHint  string
	StepsHeading string
	Install      step
	SignIn       step
	Privacy      string
	Imprint      string
}

var textsByLanguage = map[api.Language]pageText{
	api.LanguageEn: {
		linksByKind: map[string]linkText{
			shareLinkKind: {
				Heading: "A wish list is waiting for you",
				Summary: "See the wishes and reserve a gift, so that nobody brings the same thing twice.",
				Reopen:  step{"Scan the code again", "Or tap the link, or paste it in the app."},
			},
			inviteLinkKind: {
				Heading: "You’re invited to co-host a wish list",
				Summary: "Plan the list together: add wishes and share it with your guests.",
				Reopen:  step{"Open the invite again", "Tap the link, or paste it in the app."},
			},
		},
		OpenApp:      "Open in Wishbow",
		DesktopHint:  "On a computer? Open this link on your phone.",
		StepsHeading: "Don’t have the app yet?",
		Install:      step{"Install Wishbow", "Free. No ads, no tracking."},
		SignIn:       step{"Sign in", "All you need is your email address."},
		Privacy:      "Privacy",
		Imprint:      "Imprint",
	},
	api.LanguageDe: {
		linksByKind: map[string]linkText{
			shareLinkKind: {
				Heading: "Eine Wunschliste wartet auf dich",
				Summary: "Sieh dir die Wünsche an und reserviere ein Geschenk, damit nichts doppelt kommt.",
				Reopen:  step{"Code noch einmal scannen", "Du kannst auch den Link antippen oder in der App einfügen."},
			},
			inviteLinkKind: {
				Heading: "Plane eine Wunschliste mit",
				Summary: "Du bist eingeladen, Wünsche hinzuzufügen und die Liste mit euren Gästen zu teilen.",
				Reopen:  step{"Einladung erneut öffnen", "Tippe auf den Link oder füge ihn in der App ein."},
			},
		},
		OpenApp:      "In Wishbow öffnen",
		DesktopHint:  "Am Computer? Öffne diesen Link auf deinem Handy.",
		StepsHeading: "Du hast die App noch nicht?",
		Install:      step{"Wishbow installieren", "Kostenlos. Ohne Werbung und Tracking."},
		SignIn:       step{"Anmelden", "Deine E-Mail-Adresse genügt."},
		Privacy:      "Datenschutz",
		Imprint:      "Impressum",
	},
}
