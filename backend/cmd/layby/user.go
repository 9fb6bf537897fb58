package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"layby/internal/auth"
	"layby/internal/company"
	"layby/internal/postgres"
)

func runUserCreate(ctx context.Context, call invocation) error {
	var input company.NewUser
	call.flags.TextVar(&input.CompanyID, "company-id", uuid.Nil, "company ID")
	call.flags.StringVar(&input.Email, "email", "", "sign-in address")
	call.flags.StringVar(&input.DisplayName, "name", "", "display name")
	role := call.flags.String("role", "", "technician, dispatcher or admin")
	if err := call.parseFlags("company-id", "email", "name", "role"); err != nil {
		return err
	}
	input.Role = company.Role(*role)

	lines := bufio.NewScanner(call.stdin)
	if !lines.Scan() {
		return errors.Join(errors.New("standard input holds no password"), lines.Err())
	}
	var err error
	if input.PasswordHash, err = auth.HashPassword(lines.Text()); err != nil {
		return err
	}
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	id, err := company.CreateUser(ctx, pool, input)
	if postgres.IsUniqueViolation(err, company.EmailConstraint) {
		return fmt.Errorf("--email %s already has an account", input.Email)
	}
	if err != nil {
		return err
	}
	return call.printJSON(map[string]any{"id": id})
}

func runUserUpdate(ctx context.Context, call invocation) error {
	var id uuid.UUID
	call.flags.TextVar(&id, "id", uuid.Nil, "user ID")
	terminalID := call.flags.String("card-terminal-id", "", "the terminal's POIID; empty removes it")
	if err := call.parseFlags("id", "card-terminal-id"); err != nil {
		return err
	}
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := company.SetCardTerminal(ctx, pool, id, *terminalID); err != nil {
		return err
	}
	return call.printJSON(map[string]any{"id": id})
}
