package systemtest

import (
	"context"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	_ "oblo/internal/cli" // makes a change to the binary's sources invalidate cached test results
)

// binaryPath is outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "oblo-systemtest-*")
	if err != nil {
		log.Fatalf("create build directory: %v", err)
	}
	binaryPath = filepath.Join(directory, "oblo")
	output, err := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "oblo/cmd/oblo").CombinedOutput()
	if err != nil {
		log.Fatalf("build oblo: %v\n%s", err, output)
	}
	m.Run()
	_ = os.RemoveAll(directory)
}
