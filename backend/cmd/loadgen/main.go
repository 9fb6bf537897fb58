// Command loadgen is the benchmark's HTTP and WebSocket client. It knows no API, so every server is
// measured by the same code.
//
// It reads JSON plans from standard input and writes one line of JSON for each. Connections and
// streams stay open until the input ends.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"sync"
	"time"
)

// plan lists the steps of each client. Clients run concurrently, and each runs its steps in order.
type plan struct {
	Clients [][]*step `json:"clients"`
}

type report struct {
	ElapsedMs float64 `json:"elapsedMs"`
	// DurationsMs has one entry per step that succeeded, in the order of the plan.
	DurationsMs   []float64 `json:"durationsMs"`
	ResponseBytes int       `json:"responseBytes"`
	Errors        []string  `json:"errors,omitempty"`
}

type generator struct {
	clients []*client
	// streams maps a step's StreamName to its *stream.
	streams sync.Map
}

func main() {
	if err := runPlans(context.Background(), os.Stdin, os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "loadgen:", err)
		os.Exit(1)
	}
}

func runPlans(ctx context.Context, input io.Reader, output io.Writer) error {
	var g generator
	decoder, encoder := json.NewDecoder(input), json.NewEncoder(output)
	for {
		var next plan
		if err := decoder.Decode(&next); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return fmt.Errorf("decode plan: %w", err)
		}
		if err := g.preparePlan(ctx, next); err != nil {
			return err
		}
		if err := encoder.Encode(g.runPlan(ctx, next)); err != nil {
			return fmt.Errorf("encode report: %w", err)
		}
	}
}

// preparePlan serialises every request before the clock starts.
func (g *generator) preparePlan(ctx context.Context, p plan) error {
	for len(g.clients) < len(p.Clients) {
		g.clients = append(g.clients, newClient())
	}
	for _, steps := range p.Clients {
		for _, s := range steps {
			if err := s.encodeRequest(ctx); err != nil {
				return err
			}
		}
	}
	return nil
}

func (g *generator) runPlan(ctx context.Context, p plan) report {
	reports := make([]report, len(p.Clients))
	var clients sync.WaitGroup
	startedAt := time.Now()
	for index, steps := range p.Clients {
		clients.Go(func() { reports[index] = g.runSteps(ctx, g.clients[index], steps) })
	}
	clients.Wait()

	total := report{ElapsedMs: time.Since(startedAt).Seconds() * 1000}
	for _, r := range reports {
		total.DurationsMs = append(total.DurationsMs, r.DurationsMs...)
		total.ResponseBytes += r.ResponseBytes
		total.Errors = append(total.Errors, r.Errors...)
	}
	return total
}

// runSteps stops at the client's first error.
func (g *generator) runSteps(ctx context.Context, c *client, steps []*step) report {
	var result report
	for _, s := range steps {
		startedAt := time.Now()
		endedAt, byteCount, err := g.runStep(ctx, c, s)
		if err != nil {
			result.Errors = []string{fmt.Sprintf("%s %s: %v", s.Method, s.URL, err)}
			break
		}
		result.DurationsMs = append(result.DurationsMs, endedAt.Sub(startedAt).Seconds()*1000)
		result.ResponseBytes += byteCount
	}
	return result
}

func (g *generator) runStep(ctx context.Context, c *client, s *step) (endedAt time.Time, byteCount int, err error) {
	if s.StreamName != "" {
		opened, err := openStream(ctx, s)
		g.streams.Store(s.StreamName, opened)
		return time.Now(), 0, err
	}
	byteCount, err = c.sendRequest(ctx, s)
	if err != nil || s.AwaitedStream == "" {
		return time.Now(), byteCount, err
	}
	awaited, ok := g.streams.Load(s.AwaitedStream)
	if !ok {
		return time.Time{}, 0, fmt.Errorf("no stream is named %q", s.AwaitedStream)
	}
	endedAt, err = awaited.(*stream).waitForMessage(s.AwaitedText)
	return endedAt, byteCount, err
}
