package httpapi

import (
	"context"
	"io"
	"mime"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"layby/internal/geo"
	"layby/internal/link"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/webpage"
)

// maxPositionAge keeps a phone without signal from showing an arrival time that never changes.
const maxPositionAge = 10 * time.Minute

// CreateTrackingLink implements POST /missions/{missionId}/tracking-links.
func (s *Server) CreateTrackingLink(ctx context.Context, request CreateTrackingLinkRequestObject) (CreateTrackingLinkResponseObject, error) {
	issued, err := s.Links.Share(ctx, getAccount(ctx), request.MissionID)
	if err != nil {
		return nil, err
	}
	return CreateTrackingLink200JSONResponse{URL: issued.URL, ExpiresAt: issued.ExpiresAt}, nil
}

// GetTrackingPage implements GET /track/{token}.
func (s *Server) GetTrackingPage(ctx context.Context, request GetTrackingPageRequestObject) (GetTrackingPageResponseObject, error) {
	grant, err := s.resolveLink(ctx, link.Tracking, request.Token)
	if err != nil {
		return nil, err
	}
	travelTime := s.estimateTravelTime(getGinContext(ctx).Request.Context(), grant.Mission)
	page, err := webpage.RenderTracking(grant, request.Token, travelTime, s.Now())
	if err != nil {
		return nil, err
	}
	setPagePolicy(getGinContext(ctx))
	return GetTrackingPage200TextHTMLResponse{PageTextHTMLResponse{Body: page}}, nil
}

// estimateTravelTime returns nil unless the assignee is en route and a road to the pickup is known.
func (s *Server) estimateTravelTime(ctx context.Context, m *mission.Mission) *time.Duration {
	if m.GetWorkStatus() != mission.StatusEnRoute || m.Pickup.Lat == nil || m.Pickup.Lng == nil {
		return nil
	}
	assignee, err := s.Companies.GetUser(ctx, m.CompanyID, *m.AssigneeID)
	if err != nil {
		s.Logger.WarnContext(ctx, "position lookup failed", "error", err)
		return nil
	}
	position := assignee.LastLocation
	if position == nil || s.Now().Sub(position.At) > maxPositionAge {
		return nil
	}
	origin, pickup := geo.Coordinates{Lat: position.Lat, Lng: position.Lng}, geo.Coordinates{Lat: *m.Pickup.Lat, Lng: *m.Pickup.Lng}
	route, err := s.RoadRouter.GetRoute(ctx, origin, pickup)
	if err != nil {
		s.logGeoFailure(ctx, err)
		return nil
	}
	return new(time.Duration(route.DurationSeconds * float64(time.Second)))
}

// DownloadTrackingDocument implements GET /track/{token}/documents/{kind}.
func (s *Server) DownloadTrackingDocument(ctx context.Context, request DownloadTrackingDocumentRequestObject) (DownloadTrackingDocumentResponseObject, error) {
	grant, err := s.resolveLink(ctx, link.Tracking, request.Token)
	if err != nil {
		return nil, err
	}
	for _, document := range webpage.ListMemberDocuments(grant) {
		if document.Kind != request.Kind {
			continue
		}
		file, content, err := s.openFile(ctx, grant, *document.RemoteKey)
		if err != nil {
			return nil, err
		}
		disposition := mime.FormatMediaType("inline", map[string]string{"filename": string(document.Kind) + ".pdf"})
		getGinContext(ctx).Header("Content-Disposition", disposition)
		return DownloadTrackingDocument200ApplicationPdfResponse{Body: content, ContentLength: file.Size}, nil
	}
	return nil, missionfile.ErrNotFound
}

// GetSigningPage implements GET /sign/{token}.
func (s *Server) GetSigningPage(ctx context.Context, request GetSigningPageRequestObject) (GetSigningPageResponseObject, error) {
	grant, err := s.resolveLink(ctx, link.Signing, request.Token)
	if err != nil {
		return nil, err
	}
	page, err := webpage.RenderSigning(grant, request.Token)
	if err != nil {
		return nil, err
	}
	setPagePolicy(getGinContext(ctx))
	return GetSigningPage200TextHTMLResponse{PageTextHTMLResponse{Body: page}}, nil
}

// DownloadSigningPhoto implements GET /sign/{token}/photos/{mediaId}.
func (s *Server) DownloadSigningPhoto(ctx context.Context, request DownloadSigningPhotoRequestObject) (DownloadSigningPhotoResponseObject, error) {
	grant, err := s.resolveLink(ctx, link.Signing, request.Token)
	if err != nil {
		return nil, err
	}
	for _, photo := range grant.Mission.ListGaragePhotos() {
		if photo.ID != request.MediaID || photo.RemoteKey == nil {
			continue
		}
		file, content, err := s.openFile(ctx, grant, *photo.RemoteKey)
		if err != nil {
			return nil, err
		}
		return DownloadSigningPhoto200ImageResponse{Body: content, ContentType: file.ContentType, ContentLength: file.Size}, nil
	}
	return nil, missionfile.ErrNotFound
}

// SignDropOff implements POST /sign/{token}.
func (s *Server) SignDropOff(ctx context.Context, request SignDropOffRequestObject) (SignDropOffResponseObject, error) {
	grant, err := s.resolveLink(ctx, link.Signing, request.Token)
	if err != nil {
		return nil, err
	}
	if err := s.DropOffSigner.Sign(getGinContext(ctx).Request.Context(), grant, request.Body.SignerName, request.Body.Strokes); err != nil {
		return nil, err
	}
	return SignDropOff204Response{}, nil
}

func (s *Server) resolveLink(ctx context.Context, purpose link.Purpose, token string) (link.Grant, error) {
	return s.Links.Resolve(ctx, purpose, token, getGinContext(ctx).ClientIP())
}

func (s *Server) openFile(ctx context.Context, grant link.Grant, remoteKey string) (missionfile.File, io.ReadCloser, error) {
	file, err := s.Files.Get(ctx, grant.Company.ID, remoteKey)
	if err != nil {
		return missionfile.File{}, nil, err
	}
	content, err := s.Files.OpenReader(getGinContext(ctx).Request.Context(), file)
	return file, content, err
}

func setPagePolicy(c *gin.Context) {
	c.Header("Content-Security-Policy", webpage.ContentSecurityPolicy)
}

// writeFailurePage answers a browser that followed a link, and reports whether the request was one.
func writeFailurePage(c *gin.Context, status int) bool {
	if c.Request.Method != http.MethodGet || !link.IsPagePath(c.Request.URL.Path) {
		return false
	}
	page, err := webpage.RenderFailure(status)
	if err != nil {
		_ = c.Error(err)
		return false
	}
	setPagePolicy(c)
	c.Data(status, "text/html; charset=utf-8", page.Bytes())
	return true
}
