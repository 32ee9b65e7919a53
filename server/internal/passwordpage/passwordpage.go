// Package passwordpage holds the web page that invite and reset links open.
package passwordpage

import (
	"embed"
	"fmt"
	"html/template"
	"strings"
	"unicode/utf8"

	"amptap/server/internal/auth"
)

//go:embed templates
var templateFiles embed.FS

// Templates has one template per state: form.html takes a Form, done.html an
// auth.LinkOwner, and expired.html and failed.html take nothing.
var Templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

// Assets holds the page's style sheet, script, logo and font under assets/.
//
//go:embed assets
var Assets embed.FS

// Form is the state of the form. A refused form shows Name again, never Password.
type Form struct {
	Owner         auth.LinkOwner
	Name          string
	Password      string
	NameError     string
	PasswordError string
}

// DescribeErrors words the API's field errors for the person at the form.
func (f *Form) DescribeErrors(fieldErrors map[string]string) {
	if _, isInvalid := fieldErrors["name"]; isInvalid {
		f.NameError = "Use a name of up to 100 characters"
		if strings.TrimSpace(f.Name) == "" {
			f.NameError = "Enter your name"
		}
	}
	if _, isInvalid := fieldErrors["password"]; isInvalid {
		f.PasswordError = "Too long. Use up to 72 characters, or fewer with accents or emoji"
		if utf8.RuneCountInString(f.Password) < auth.MinPasswordLength {
			f.PasswordError = fmt.Sprintf("Too short. Use at least %d characters", auth.MinPasswordLength)
		}
	}
}
