// Package cli implements the commands of the oblo binary.
package cli

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"

	"oblo/internal/config"
	"oblo/migrations"
)

const usage = `Usage: oblo <command> [flags]

Commands:
  serve              Migrate the database and serve the API
  migrate            Migrate the database
  create-building    Create a building and print the code for its first manager
  list-buildings     List all buildings with their ids
  create-invitation  Print a new code for an existing building

"oblo <command> -h" lists a command's flags. Configuration is read from the environment.`

// command is one invocation of the binary.
type command struct {
	flags       *flag.FlagSet
	arguments   []string
	environment map[string]string
	output      io.Writer
}

// Run executes the command that arguments name and writes its result to output.
func Run(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	if len(arguments) == 0 {
		return fmt.Errorf("missing command\n\n%s", usage)
	}
	name := arguments[0]
	c := command{flags: flag.NewFlagSet(name, flag.ContinueOnError), arguments: arguments[1:], environment: environment, output: output}

	var err error
	switch name {
	case "serve":
		err = c.serve(ctx)
	case "migrate":
		err = c.migrate()
	case "create-building":
		err = c.createBuilding(ctx)
	case "list-buildings":
		err = c.listBuildings(ctx)
	case "create-invitation":
		err = c.createInvitation(ctx)
	case "help", "-h", "-help", "--help":
		_, err = fmt.Fprintln(output, usage)
	default:
		err = fmt.Errorf("unknown command %q\n\n%s", name, usage)
	}
	if errors.Is(err, flag.ErrHelp) {
		return nil
	}
	return err
}

func (c command) parseFlags() error {
	if err := c.flags.Parse(c.arguments); err != nil {
		return err
	}
	if c.flags.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q; quote a value that contains spaces", c.flags.Arg(0))
	}
	return nil
}

func (c command) migrate() error {
	if err := c.parseFlags(); err != nil {
		return err
	}
	database, err := config.LoadDatabase(c.environment)
	if err != nil {
		return err
	}
	if err := migrations.Apply(database.URL); err != nil {
		return err
	}
	_, err = fmt.Fprintln(c.output, "The database schema is up to date.")
	return err
}
