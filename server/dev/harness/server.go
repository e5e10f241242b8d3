package harness

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"time"

	"akuhire/server/dev/apiclient"
)

const startTimeout = time.Minute

var addressesPattern = regexp.MustCompile(`(?s)"serving metrics","address":"(.+?)".*"serving API","address":"(.+?)"`)

// Upstreams holds the locations of the services that the server calls.
type Upstreams struct {
	DatabaseURL       string
	ValhallaAddress   string
	SMSGatewayAddress string
}

// Server is a running process of the production binary.
type Server struct {
	Address   string
	ProcessID int
	// Kill sends SIGKILL and waits for the exit. It can be called repeatedly.
	Kill func()

	metricsAddress string
}

// StartServer starts a process on free ports and waits until it listens.
func (e *Environment) StartServer(ctx context.Context, upstreams Upstreams) (*Server, error) {
	logFile, err := os.CreateTemp(e.directory, "*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command := exec.Command(e.getBinaryPath())
	command.Env, command.Stdout, command.Stderr = e.listVariables(upstreams), logFile, os.Stderr
	if err := command.Start(); err != nil {
		return nil, err
	}
	processCtx, reportExit := context.WithCancelCause(context.Background())
	go func() { reportExit(command.Wait()) }()
	server := &Server{ProcessID: command.Process.Pid, Kill: func() {
		// Kill fails only if the process has already exited.
		_ = command.Process.Kill()
		<-processCtx.Done()
	}}

	err = WaitUntil(ctx, startTimeout, func() (bool, error) {
		log, err := os.ReadFile(logFile.Name())
		if match := addressesPattern.FindStringSubmatch(string(log)); match != nil {
			server.metricsAddress, server.Address = match[1], match[2]
		}
		return server.Address != "", errors.Join(err, context.Cause(processCtx))
	})
	if err != nil {
		server.Kill()
		return nil, fmt.Errorf("start server: %w", err)
	}
	return server, nil
}

func (e *Environment) listVariables(upstreams Upstreams) []string {
	return []string{
		"LISTEN_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"DATABASE_URL=" + upstreams.DatabaseURL,
		"VALHALLA_URL=http://" + upstreams.ValhallaAddress,
		"SMS_GATEWAY_URL=http://" + upstreams.SMSGatewayAddress + "/?phone={phone}&message={message}",
		"SMS_GATEWAY_SUCCESS_PATTERN=^accepted$",
		"JWT_SECRET=" + e.jwtSecret,
		"OPERATOR_API_KEY=" + e.OperatorAPIKey,
		"PASSENGER_API_KEY=" + e.PassengerAPIKey,
		"PHOTO_DIRECTORY=" + filepath.Join(e.directory, "photos"),
	}
}

// FindLogLines returns the lines that contain text in the logs of every process started so far.
func (e *Environment) FindLogLines(text string) ([]string, error) {
	paths, err := filepath.Glob(filepath.Join(e.directory, "*.log"))
	if err != nil {
		return nil, err
	}
	var lines []string
	for _, path := range paths {
		log, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		for line := range strings.Lines(string(log)) {
			if strings.Contains(line, text) {
				lines = append(lines, strings.TrimSpace(line))
			}
		}
	}
	return lines, nil
}

// ReadMetrics returns the Prometheus samples by name. A name includes its labels.
func (s *Server) ReadMetrics(ctx context.Context) (map[string]float64, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+s.metricsAddress, nil)
	if err != nil {
		return nil, err
	}
	response, err := apiclient.LocalHTTPClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	samples := map[string]float64{}
	for line := range strings.SplitSeq(string(content), "\n") {
		separatorIndex := strings.LastIndex(line, " ")
		if value, err := strconv.ParseFloat(line[separatorIndex+1:], 64); err == nil {
			samples[line[:separatorIndex]] = value
		}
	}
	return samples, err
}
