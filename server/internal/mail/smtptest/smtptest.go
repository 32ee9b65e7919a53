// Package smtptest runs an SMTP server on loopback that keeps what it receives.
package smtptest

import (
	"errors"
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// Email is a received message with its parts decoded.
type Email struct {
	Header  mail.Header
	Subject string
	Text    string
	HTML    string
}

// Server requires the credentials in its URL.
type Server struct {
	URL string
	// IsRefusing makes the server answer every recipient with a temporary error.
	IsRefusing atomic.Bool

	smtp              *smtp.Server
	mutex             sync.Mutex
	emailsByRecipient map[string][]Email
}

// Start starts a server on a free port. The caller closes it.
func Start() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := &Server{URL: "smtp://amptap:p%40ss@" + listener.Addr().String(), emailsByRecipient: map[string][]Email{}}
	server.smtp = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	server.smtp.AllowInsecureAuth = true
	go server.smtp.Serve(listener)
	return server, nil
}

// Close stops the server.
func (s *Server) Close() error {
	return s.smtp.Close()
}

// ListEmails returns the emails delivered to recipient, oldest first.
func (s *Server) ListEmails(recipient string) []Email {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.emailsByRecipient[recipient])
}

// session implements smtp.AuthSession.
type session struct {
	server          *Server
	isAuthenticated bool
	recipient       string
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }
func (s *session) Reset()                   {}
func (s *session) Logout() error            { return nil }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == "amptap" && password == "p@ss"
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "cannot deliver to " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(message io.Reader) error {
	email, err := parseEmail(message)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.emailsByRecipient[s.recipient] = append(s.server.emailsByRecipient[s.recipient], email)
	return nil
}

func parseEmail(message io.Reader) (Email, error) {
	reader, err := mail.CreateReader(message)
	if err != nil {
		return Email{}, err
	}
	bodiesByType := map[string]string{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return Email{}, err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return Email{}, err
		}
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		bodiesByType[mediaType] = string(body)
	}
	subject, err := reader.Header.Subject()
	return Email{Header: reader.Header, Subject: subject, Text: bodiesByType["text/plain"], HTML: bodiesByType["text/html"]}, err
}
