package main

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"layby/internal/company"
)

func runCompanyCreate(ctx context.Context, call invocation) error {
	var input company.NewCompany
	call.flags.StringVar(&input.Name, "name", "", "company name")
	call.flags.StringVar(&input.Currency, "currency", "", "ISO 4217 code, such as GBP")
	call.flags.StringVar(&input.PlatformEmail, "platform-email", "", "address that receives every document")
	if err := call.parseFlags("name", "currency", "platform-email"); err != nil {
		return err
	}
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	id, platformKey, err := company.CreateCompany(ctx, pool, input)
	if err != nil {
		return err
	}
	return call.printJSON(map[string]any{"id": id, "platformApiKey": platformKey})
}

func runCompanyUpdate(ctx context.Context, call invocation) error {
	var id uuid.UUID
	call.flags.TextVar(&id, "id", uuid.Nil, "company ID")
	shouldRotateKey := call.flags.Bool("rotate-api-key", false, "replace the platform API key and print the new one")
	webhookURL := call.flags.String("webhook-url", "", "set the webhook URL and print its new secret; empty removes it")
	if err := call.parseFlags("id"); err != nil {
		return err
	}
	if !*shouldRotateKey && !call.hasFlag("webhook-url") {
		return errors.New("--rotate-api-key or --webhook-url is required")
	}
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	// One transaction, so that a failure never leaves a new secret that nobody has seen.
	result := map[string]any{"id": id}
	err = pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		if *shouldRotateKey {
			if result["platformApiKey"], err = company.RotatePlatformKey(ctx, tx, id); err != nil {
				return err
			}
		}
		if call.hasFlag("webhook-url") {
			result["webhookSecret"], err = company.SetWebhook(ctx, tx, id, *webhookURL)
		}
		return err
	})
	if err != nil {
		return err
	}
	return call.printJSON(result)
}
