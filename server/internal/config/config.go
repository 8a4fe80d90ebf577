// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/url"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database is all that the commands other than serve need.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP locates the mail server.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// Settings are the values that the services use.
type Settings struct {
	JWTSecret       string   `env:"JWT_SECRET,notEmpty"`
	SupportEmail    string   `env:"SUPPORT_EMAIL,notEmpty"`
	UploadDirectory string   `env:"UPLOAD_DIRECTORY,notEmpty"`
	AppDownloadURL  string   `env:"APP_DOWNLOAD_URL"`
	TrustedProxies  []string `env:"TRUSTED_PROXIES"`
}

// Server is the configuration of the serve command.
type Server struct {
	Database Database
	SMTP     SMTP `envPrefix:"SMTP_"`
	Settings Settings
	Host     string     `env:"LISTEN_HOST"`
	Port     uint16     `env:"PORT" envDefault:"8080"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase parses the database's configuration from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// LoadServer parses and validates the server's configuration from environment.
func LoadServer(environment map[string]string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	for index, proxy := range server.Settings.TrustedProxies {
		server.Settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return server, server.Settings.validate()
}

func (s Settings) validate() error {
	var errs []error
	if len(s.JWTSecret) < minJWTSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(s.JWTSecret), minJWTSecretBytes))
	}
	if _, err := mail.ParseAddress(s.SupportEmail); err != nil {
		errs = append(errs, fmt.Errorf("SUPPORT_EMAIL is not an email address: %w", err))
	}
	if parsed, err := url.Parse(s.AppDownloadURL); s.AppDownloadURL != "" && (err != nil || parsed.Host == "") {
		errs = append(errs, fmt.Errorf("APP_DOWNLOAD_URL %q is not an absolute URL", s.AppDownloadURL))
	}
	if err := checkWritable(s.UploadDirectory); err != nil {
		errs = append(errs, fmt.Errorf("UPLOAD_DIRECTORY is not a writable directory: %w", err))
	}
	return errors.Join(errs...)
}

func checkWritable(directory string) error {
	file, err := os.CreateTemp(directory, ".write-check-*")
	if err != nil {
		return err
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}
