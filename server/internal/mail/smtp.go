package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"

	"amptap/server/api"
)

const smtpTimeout = 10 * time.Second

// SMTPClient sends through one SMTP server, on a new connection each time.
type SMTPClient struct {
	client *gomail.Client
	from   string
}

// NewSMTPClient returns a client for smtpURL. smtps:// is implicit TLS, and
// smtp:// requires STARTTLS unless the host is on loopback.
func NewSMTPClient(smtpURL, from string) (*SMTPClient, error) {
	server, err := url.Parse(smtpURL)
	if err != nil {
		// The parser's error quotes the URL with its password.
		return nil, errors.New("SMTP_URL is not a URL")
	}

	options := []gomail.Option{gomail.WithTimeout(smtpTimeout), gomail.WithPort(gomail.DefaultPortTLS)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case server.Scheme == "smtps":
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc // Discovery never offers PLAIN without TLS.
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}

	client, err := gomail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &SMTPClient{client: client, from: from}, nil
}

// ValidateRecipient refuses what the contract's loose pattern accepts but SMTP
// cannot deliver as written, such as a pasted "Sam<sam@firm.example>".
func ValidateRecipient(email string) error {
	if parsed, err := netmail.ParseAddress(email); err != nil || parsed.Address != email {
		return api.NewFieldError("email", "must be a plain email address")
	}
	return nil
}

func (c *SMTPClient) sendMessage(ctx context.Context, recipient string, content content) error {
	message, err := buildMessage(c.from, recipient, content)
	if err != nil {
		return fmt.Errorf("build message: %w", err)
	}
	// A failure to close the connection does not undo an accepted message.
	if err := c.client.DialAndSendWithContext(ctx, message); err != nil && !message.IsDelivered() {
		return err
	}
	return nil
}
