package main

import (
	"bytes"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/api"
	"oblo/dev/fake"
	"oblo/dev/seed"
	"oblo/internal/app"
	"oblo/internal/mail"
	"oblo/internal/notification"
	"oblo/internal/page"
)

// devRoutes lets tests and the preview read what the server sent, and control its time.
type devRoutes struct {
	app    *app.App
	pool   *pgxpool.Pool
	clock  *offsetClock
	mailer *fake.Mailer
	push   *fake.PushGateway
}

func (r devRoutes) newHandler() http.Handler {
	router := gin.New()
	group := router.Group("/dev", requireLoopback)
	group.GET("/mail", r.listMail)
	group.GET("/push", r.listPushes)
	group.POST("/clock", r.setClock)
	group.POST("/jobs/run", r.runJobs)

	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.HandleFunc("POST /auth/request-code", r.resetLimitsForTestLogin)
	mux.Handle("/", r.app.Handler)
	return mux
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatusJSON(http.StatusForbidden, gin.H{"message": "/dev routes answer loopback clients only"})
	}
}

func (r devRoutes) listMail(c *gin.Context) {
	messages := r.mailer.ListMessages(strings.ToLower(strings.TrimSpace(c.Query("recipient"))))
	c.JSON(http.StatusOK, gin.H{"items": page.Map(messages, func(message mail.Message) gin.H {
		return gin.H{"subject": message.Subject, "text": message.Text}
	})})
}

func (r devRoutes) listPushes(c *gin.Context) {
	userID, err := uuid.Parse(c.Query("userId"))
	if err != nil {
		c.JSON(http.StatusBadRequest, gin.H{"message": "userId must be a UUID"})
		return
	}
	c.JSON(http.StatusOK, gin.H{"items": page.Map(r.push.ListPushes(userID), func(push notification.Push) gin.H {
		return gin.H{"type": push.Type, "title": push.Title, "body": push.Body}
	})})
}

func (r devRoutes) setClock(c *gin.Context) {
	var input struct {
		CurrentTime time.Time `json:"currentTime" binding:"required"`
	}
	if err := c.ShouldBindJSON(&input); err != nil {
		c.JSON(http.StatusBadRequest, gin.H{"message": "currentTime must be an RFC 3339 instant"})
		return
	}
	r.clock.set(input.CurrentTime)
	c.Status(http.StatusNoContent)
}

func (r devRoutes) runJobs(c *gin.Context) {
	if err := r.app.Jobs.RunOnce(c.Request.Context()); err != nil {
		c.JSON(http.StatusInternalServerError, gin.H{"message": err.Error()})
		return
	}
	c.Status(http.StatusNoContent)
}

// resetLimitsForTestLogin keeps the test logins usable however often they sign in.
// Other addresses meet the real limits.
func (r devRoutes) resetLimitsForTestLogin(writer http.ResponseWriter, request *http.Request) {
	var consumed bytes.Buffer
	var input api.SignInCodeInput
	if json.NewDecoder(io.TeeReader(request.Body, &consumed)).Decode(&input) == nil && seed.IsTestLogin(input.Email) {
		if _, err := r.pool.Exec(request.Context(), "DELETE FROM rate_limit_events WHERE rule_name LIKE 'sign_in_%'"); err != nil {
			http.Error(writer, err.Error(), http.StatusServiceUnavailable)
			return
		}
	}
	request.Body = io.NopCloser(io.MultiReader(&consumed, request.Body))
	r.app.Handler.ServeHTTP(writer, request)
}
