package standin

import (
	"context"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"sync"

	"github.com/emersion/go-smtp"
)

// Message is a received plain-text e-mail.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailbox is an SMTP server that keeps what it receives in memory.
type Mailbox struct {
	listener  net.Listener
	mutex     sync.Mutex
	messages  []Message
	onReceive func(Message) error
}

func startMailbox(ctx context.Context) (*Mailbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	mailbox := &Mailbox{listener: listener}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	// Serve returns when Close closes the listener.
	go func() { _ = server.Serve(listener) }()
	return mailbox, nil
}

// OnReceive sets a function that sees each message first. Its error refuses the message.
func (m *Mailbox) OnReceive(handle func(Message) error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.onReceive = handle
}

// ListMessages returns the messages for recipient, newest first.
func (m *Mailbox) ListMessages(recipient string) []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	messages := []Message{}
	for _, message := range m.messages {
		if message.To == recipient {
			messages = append([]Message{message}, messages...)
		}
	}
	return messages
}

// Close stops accepting connections.
func (m *Mailbox) Close() {
	_ = m.listener.Close()
}

func (m *Mailbox) receive(message Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.onReceive != nil {
		if err := m.onReceive(message); err != nil {
			return err
		}
	}
	m.messages = append(m.messages, message)
	return nil
}

// smtpSession implements smtp.Session for what package mail sends: one recipient and a
// quoted-printable body.
type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	parsed, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	return s.mailbox.receive(Message{To: s.recipient, Subject: subject, Text: string(text)})
}
