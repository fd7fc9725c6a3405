package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"strings"
	"time"

	"wishbow/server/api"
)

//go:embed sign_in_code.html
var signInCodeHTML string

var signInCodeTemplate = template.Must(template.New("sign_in_code").Parse(signInCodeHTML))

type signInCodeText struct {
	SubjectFormat     string
	Heading           string
	InstructionFormat string
	Footer            string
}

var signInCodeTexts = map[api.Language]signInCodeText{
	api.LanguageEn: {
		SubjectFormat:     "%s is your Wishbow code",
		Heading:           "Your sign-in code",
		InstructionFormat: "Enter this code in the Wishbow app. It works once, for %d minutes.",
		Footer:            "Don’t give this code to anyone. If you didn’t ask for it, you can ignore this email.",
	},
	api.LanguageDe: {
		SubjectFormat:     "%s ist dein Wishbow-Code",
		Heading:           "Dein Anmeldecode",
		InstructionFormat: "Gib diesen Code in der Wishbow-App ein. Er gilt einmal, für %d Minuten.",
		Footer:            "Gib den Code nicht weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
	},
}

// NewSignInCodeMessage composes the e-mail that carries code, which is valid for lifetime.
func NewSignInCodeMessage(recipient string, language api.Language, code string, lifetime time.Duration) (Message, error) {
	text := signInCodeTexts[language]
	instruction := fmt.Sprintf(text.InstructionFormat, int(lifetime.Minutes()))

	var htmlBody strings.Builder
	err := signInCodeTemplate.Execute(&htmlBody, map[string]any{
		"Language": language, "Heading": text.Heading, "Code": code, "Instruction": instruction, "Footer": text.Footer,
	})
	if err != nil {
		return Message{}, fmt.Errorf("render sign-in code e-mail: %w", err)
	}
	return Message{
		To:       recipient,
		Subject:  fmt.Sprintf(text.SubjectFormat, code),
		TextBody: fmt.Sprintf("%s: %s\n\n%s\n\n%s\n", text.Heading, code, instruction, text.Footer),
		HTMLBody: htmlBody.String(),
	}, nil
}
