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

// Upstreams holds the locations of the services that the server calls.
type Upstreams struct {
	DatabaseURL       string
	ValhallaAddress   string
	SMSGatewayAddress string
}

// Server is a running process of the production binary.
type Server struct {
	Address string
	Process *os.Process

	metricsAddress, logPath string
	// processCtx is done once the process has exited.
	processCtx context.Context
}

// StartServer starts a process on free ports and waits until it serves.
func (e *Environment) StartServer(ctx context.Context, valhallaAddress string) (*Server, error) {
	server, err := e.StartStandby(ctx, e.BinaryPath, Upstreams{
		DatabaseURL:       e.Database.GetURL(),
		ValhallaAddress:   valhallaAddress,
		SMSGatewayAddress: e.SMSGateway.Listener.Addr().String(),
	})
	if err != nil {
		return nil, err
	}
	if _, err := server.waitForLoggedAddress(ctx, "serving API"); err != nil {
		server.Kill()
		return nil, err
	}
	return server, nil
}

// StartStandby starts binaryPath on free ports and waits only until it listens.
func (e *Environment) StartStandby(ctx context.Context, binaryPath string, upstreams Upstreams) (*Server, error) {
	logFile, err := os.CreateTemp(e.directory, "*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command := exec.Command(binaryPath)
	command.Env, command.Stdout, command.Stderr = e.listVariables(upstreams), logFile, os.Stderr
	if err := command.Start(); err != nil {
		return nil, err
	}
	processCtx, reportExit := context.WithCancelCause(context.Background())
	go func() { reportExit(command.Wait()) }()
	server := &Server{Process: command.Process, logPath: logFile.Name(), processCtx: processCtx}

	if server.Address, err = server.waitForLoggedAddress(ctx, "waiting for the server lock"); err == nil {
		server.metricsAddress, err = server.waitForLoggedAddress(ctx, "serving metrics")
	}
	if err != nil {
		server.Kill()
		return nil, err
	}
	return server, nil
}

// Kill sends SIGKILL and waits for the exit. It can be called repeatedly.
func (s *Server) Kill() {
	// Kill fails only if the process has already exited.
	_ = s.Process.Kill()
	<-s.processCtx.Done()
}

// HasExited reports whether the process has ended.
func (s *Server) HasExited() bool {
	return s.processCtx.Err() != nil
}

func (s *Server) waitForLoggedAddress(ctx context.Context, message string) (string, error) {
	pattern := regexp.MustCompile(`"` + message + `","address":"(.+?)"`)
	var match []string
	err := WaitUntil(ctx, startTimeout, func() (bool, error) {
		log, err := os.ReadFile(s.logPath)
		match = pattern.FindStringSubmatch(string(log))
		return match != nil, errors.Join(err, context.Cause(s.processCtx))
	})
	if err != nil {
		return "", fmt.Errorf("wait for log entry %q: %w", message, err)
	}
	return match[1], nil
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
		"ON_CALL_PHONE=+94700000119",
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
