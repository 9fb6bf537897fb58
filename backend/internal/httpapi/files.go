package httpapi

import (
	"context"

	"layby/internal/document"
	"layby/internal/mission"
	"layby/internal/missionfile"
)

// UploadMedia implements POST /media.
func (s *Server) UploadMedia(ctx context.Context, request UploadMediaRequestObject) (UploadMediaResponseObject, error) {
	defer drainBody(ctx)
	form, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	mediaID := form.parseUUID("mediaId")
	if err := form.faults.Err(); err != nil {
		return nil, err
	}
	remoteKey, err := s.Media.Upload(getGinContext(ctx).Request.Context(), getAccount(ctx), mediaID, form.file)
	if err != nil {
		return nil, err
	}
	return UploadMedia200JSONResponse{RemoteKey: remoteKey}, nil
}

// SendDocument implements POST /documents.
func (s *Server) SendDocument(ctx context.Context, request SendDocumentRequestObject) (SendDocumentResponseObject, error) {
	defer drainBody(ctx)
	form, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	send := document.Request{
		MissionID:  form.parseUUID("missionId"),
		DocumentID: form.parseUUID("documentId"),
		SendID:     form.parseUUID("sendId"),
		Kind:       mission.DocumentKind(form.values.Get("kind")),
		Recipients: form.values["recipients"],
	}
	if send.Kind != mission.DocumentPickup && send.Kind != mission.DocumentReport {
		form.faults.Add("kind", "must be pickup or report")
	}
	if err := form.faults.Err(); err != nil {
		return nil, err
	}
	sent, err := s.Documents.Send(getGinContext(ctx).Request.Context(), getAccount(ctx), send, form.file)
	if err != nil {
		return nil, err
	}
	return SendDocument200JSONResponse(*sent), nil
}

// DownloadFile implements GET /files/{remoteKey}.
func (s *Server) DownloadFile(ctx context.Context, request DownloadFileRequestObject) (DownloadFileResponseObject, error) {
	caller := getCaller(ctx)
	file, err := s.Files.Get(ctx, caller.companyID, request.RemoteKey)
	if err != nil {
		return nil, err
	}
	if caller.account != nil {
		owner, err := s.Missions.Get(ctx, caller.companyID, file.MissionID)
		if err != nil {
			return nil, err
		}
		if !owner.IsVisibleTo(caller.account) {
			return nil, missionfile.ErrNotFound
		}
	}
	content, err := s.Files.OpenReader(getGinContext(ctx).Request.Context(), file)
	if err != nil {
		return nil, err
	}
	return DownloadFile200AsteriskResponse{Body: content, ContentType: file.ContentType, ContentLength: file.Size}, nil
}
