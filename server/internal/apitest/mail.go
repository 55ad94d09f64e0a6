package apitest

import (
	"net/http"
	"net/url"

	"github.com/stretchr/testify/require"

	"treadle/server/dev/standin"
)

// ListMail returns the messages that recipient has received, newest first. With SMTP_URL set, it
// reads them from the Mailpit API at MAILPIT_URL.
func (s *Server) ListMail(recipient string) []standin.Message {
	s.t.Helper()
	if s.Services.Mailbox != nil {
		return s.Services.Mailbox.ListMessages(recipient)
	}
	mailpit := s.NewClient()
	mailpit.URL = s.Services.Environment["MAILPIT_URL"]
	require.NotEmpty(s.t, mailpit.URL, "SMTP_URL is set, so MAILPIT_URL must be the address of that Mailpit server's API")

	type searchResult struct{ Messages []struct{ ID string } }
	type mailpitMessage struct{ Subject, Text string }
	search := mailpit.Send(http.MethodGet, "/api/v1/search?query="+url.QueryEscape("to:"+recipient), nil)
	var messages []standin.Message
	for _, summary := range Decode[searchResult](search, http.StatusOK).Messages {
		message := Decode[mailpitMessage](mailpit.Send(http.MethodGet, "/api/v1/message/"+summary.ID, nil), http.StatusOK)
		messages = append(messages, standin.Message{To: recipient, Subject: message.Subject, Text: message.Text})
	}
	return messages
}
