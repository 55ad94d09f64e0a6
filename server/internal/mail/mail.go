// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"strconv"

	"gopkg.in/gomail.v2"
)

// Sender sends from one address through one SMTP server.
type Sender struct {
	dialer gomail.Dialer
	from   *mail.Address
}

// NewSender takes smtp://user:password@host:port, which uses STARTTLS if the server offers it, or
// smtps://, which requires TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	errInvalidURL := errors.New("SMTP_URL must have the form smtp://user:password@host:port or smtps://user:password@host:port")
	parsed, err := url.Parse(smtpURL)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		return nil, errInvalidURL
	}
	port, err := strconv.Atoi(parsed.Port())
	if err != nil {
		return nil, errInvalidURL
	}
	fromAddress, err := mail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse the sender address %q: %w", from, err)
	}
	password, _ := parsed.User.Password()
	dialer := gomail.Dialer{
		Host:     parsed.Hostname(),
		Port:     port,
		Username: parsed.User.Username(),
		Password: password,
		SSL:      parsed.Scheme == "smtps",
	}
	return &Sender{dialer: dialer, from: fromAddress}, nil
}

// Send delivers one message. gomail has no deadline after the dial, so only jobs call Send.
func (s *Sender) Send(to, subject, text string) error {
	message := gomail.NewMessage()
	message.SetAddressHeader("From", s.from.Address, s.from.Name)
	message.SetHeader("To", to)
	message.SetHeader("Subject", subject)
	message.SetBody("text/plain", text)
	// Dial writes to the dialer's Auth field, so concurrent jobs each use a copy.
	dialer := s.dialer
	if err := dialer.DialAndSend(message); err != nil {
		return fmt.Errorf("send mail through %s: %w", dialer.Host, err)
	}
	return nil
}
