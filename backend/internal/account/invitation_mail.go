package account

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5"

	"layby/internal/company"
	"layby/internal/mail"
	"layby/internal/worker"
)

const invitationJobKind = "mail.invitation"

var rolePhrases = map[company.Role]string{
	company.RoleTechnician: "a technician",
	company.RoleDispatcher: "a dispatcher",
	company.RoleAdmin:      "an administrator",
}

// sendInvitation does nothing for an invitation that was revoked, resent or accepted, or has expired.
func (s *Service) sendInvitation(ctx context.Context, attempt worker.Attempt) error {
	var invitation Invitation
	var inviterName, companyName string
	var hasAccount bool
	err := s.pool.QueryRow(ctx, `
		SELECT email, display_name, role, inviter_name, companies.name,
			EXISTS (SELECT FROM users WHERE users.email = invitations.email)
		FROM invitations JOIN companies ON companies.id = company_id
		WHERE mail_job_id = $1 AND expires_at > $2`, attempt.JobID, s.now(),
	).Scan(&invitation.Email, &invitation.DisplayName, &invitation.Role, &inviterName, &companyName, &hasAccount)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read invitation: %w", err)
	}

	content := mail.Content{
		Brand:   "Layby",
		Heading: "Join " + companyName,
		Paragraphs: []string{
			"Hello " + invitation.DisplayName + ",",
			fmt.Sprintf("%s has invited you to join %s on Layby as %s.", inviterName, companyName, rolePhrases[invitation.Role]),
		},
	}
	if hasAccount {
		content.Paragraphs = append(content.Paragraphs,
			"This address already has a Layby account, and an account belongs to one company. To join, ask them to invite another address of yours.")
		content.Note = "Nothing has changed on your account."
	} else {
		content.Code = generateCode()
		_, err := s.pool.Exec(ctx, `UPDATE invitations SET code_hash = $2 WHERE mail_job_id = $1`,
			attempt.JobID, s.hashCode(invitation.Email, content.Code))
		if err != nil {
			return fmt.Errorf("store invitation code: %w", err)
		}
		query := "email=" + url.QueryEscape(invitation.Email) + "&code=" + content.Code
		content.Action = &mail.Action{Label: "Open in Layby", URL: s.publicURL + "/invitation?" + query}
		content.Paragraphs = append(content.Paragraphs,
			"Install Layby on your phone, then use the button below, or choose “I have an invitation” in the app and enter this code.")
		content.Note = fmt.Sprintf("The code works once, for %d days. If you weren’t expecting it, ignore this e-mail.", invitationLifetimeDays)
	}
	return s.sender.Send(ctx, mail.Message{
		ID: getMessageID(attempt), To: invitation.Email, Subject: "Invitation to join " + companyName + " on Layby", Content: content,
	})
}
