package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"

	"github.com/caarlos0/env/v11"

	"akuhire/server/internal/phone"
	"akuhire/server/internal/sms"
)

const (
	minJWTSecretLength = 32
	minAPIKeyLength    = 16
)

// Config holds the server's settings. docs/operation.md describes each variable.
type Config struct {
	DatabaseURL     string         `env:"DATABASE_URL,notEmpty"`
	ListenAddress   string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	JWTSecret       string         `env:"JWT_SECRET,notEmpty"`
	OperatorAPIKey  string         `env:"OPERATOR_API_KEY,notEmpty"`
	PassengerAPIKey string         `env:"PASSENGER_API_KEY,notEmpty"`
	PhotoDirectory  string         `env:"PHOTO_DIRECTORY,notEmpty"`
	ValhallaURL     string         `env:"VALHALLA_URL,notEmpty"`
	OnCallPhone     string         `env:"ON_CALL_PHONE,notEmpty"`
	MetricsAddress  string         `env:"METRICS_ADDRESS"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel        slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	SMSGateway      sms.GatewayConfig
}

// LoadConfig parses and validates the production settings. Its errors name variables and quote no
// secret.
func LoadConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if config.OnCallPhone, err = phone.ParseMobile("ON_CALL_PHONE", config.OnCallPhone); err != nil {
		return Config{}, err
	}
	return config, config.validateValues()
}

func (c Config) validateValues() error {
	switch {
	case len(c.JWTSecret) < minJWTSecretLength:
		return newShortSecretError("JWT_SECRET", minJWTSecretLength)
	case len(c.OperatorAPIKey) < minAPIKeyLength:
		return newShortSecretError("OPERATOR_API_KEY", minAPIKeyLength)
	case len(c.PassengerAPIKey) < minAPIKeyLength:
		return newShortSecretError("PASSENGER_API_KEY", minAPIKeyLength)
	case c.OperatorAPIKey == c.PassengerAPIKey, c.JWTSecret == c.OperatorAPIKey, c.JWTSecret == c.PassengerAPIKey:
		return errors.New("JWT_SECRET, OPERATOR_API_KEY and PASSENGER_API_KEY must differ")
	case !isHTTPURL(c.ValhallaURL):
		return errors.New("VALHALLA_URL must be an http or https URL, such as http://127.0.0.1:8002")
	}
	return nil
}

func newShortSecretError(name string, minLength int) error {
	return fmt.Errorf("%s must have at least %d characters; generate one with `openssl rand -hex 32`", name, minLength)
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
