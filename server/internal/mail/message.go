package mail

import (
	"cmp"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/email.html"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/email.txt"))
)

// content is the wording of one email. Both templates lay it out.
type content struct {
	Subject      string
	Introduction string
	ButtonLabel  string
	Link         string
	Validity     string
	Footnote     string
}

func newInviteContent(companyName, inviterName, link string) content {
	companyName = collapseWhitespace(companyName)
	inviterName = cmp.Or(collapseWhitespace(inviterName), "Your team")
	return content{
		Subject: fmt.Sprintf("Join %s on Amptap", companyName),
		Introduction: fmt.Sprintf("%s invited you to Amptap, the app that %s uses to set up and look after PMUs. "+
			"Choose a password, then sign in on your phone.", inviterName, companyName),
		ButtonLabel: "Accept invite",
		Link:        link,
		Validity:    "This link works once and expires in 7 days.",
		Footnote:    "Not expecting this invite? You can ignore this email.",
	}
}

func newResetContent(email, link string) content {
	return content{
		Subject: "Reset your Amptap password",
		Introduction: fmt.Sprintf("Someone asked to reset the password for %s. "+
			"Setting a new one signs you out on every phone.", email),
		ButtonLabel: "Choose a new password",
		Link:        link,
		Validity:    "This link works once and expires in 1 hour.",
		Footnote:    "Not you? You can ignore this email. Your password stays the same.",
	}
}

func buildMessage(from, recipient string, content content) (*gomail.Msg, error) {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(content.Subject)
	return message, errors.Join(
		message.From(from),
		message.To(recipient),
		message.SetBodyTextTemplate(textTemplate, content),
		message.AddAlternativeHTMLTemplate(htmlTemplate, content),
		// Mail clients block remote images and do not draw SVG.
		message.EmbedFromEmbedFS("templates/logo.png", &templateFiles, gomail.WithFileContentID("<logo@amptap>")),
	)
}

// collapseWhitespace keeps a name with line breaks on one line.
func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
