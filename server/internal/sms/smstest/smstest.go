// Package smstest records sent messages for tests.
package smstest

import (
	"context"
	"regexp"
	"sync"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// Message is a sent SMS with the sign-in code that it contains.
type Message struct {
	Phone string `json:"phone"`
	Code  string `json:"code"`
	Text  string `json:"message"`
}

// FakeSender implements sms.Sender. Its zero value is ready and safe for concurrent use.
type FakeSender struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// Send records the message, or returns the error given to SetError.
func (s *FakeSender) Send(_ context.Context, phone, message string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.err != nil {
		return s.err
	}
	s.messages = append(s.messages, Message{Phone: phone, Code: codePattern.FindString(message), Text: message})
	return nil
}

// SetError makes Send fail with err, or succeed again if err is nil.
func (s *FakeSender) SetError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.err = err
}

// GetLastMessage returns the latest message to phone, or to any number if phone is empty.
func (s *FakeSender) GetLastMessage(phone string) (Message, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for index := len(s.messages) - 1; index >= 0; index-- {
		if phone == "" || s.messages[index].Phone == phone {
			return s.messages[index], true
		}
	}
	return Message{}, false
}
