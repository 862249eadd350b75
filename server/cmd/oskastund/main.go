// Command oskastund is the Óskastund server and its maintenance commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

var subcommands = []struct {
	name    string
	summary string
	run     func(ctx context.Context, arguments []string) error
}{
	{"serve", "migrate the database, then serve the API and the guest pages", runServe},
	{"import-products", "add barcodes from a CSV file", runImportProducts},
	{"refresh-ideas", "fetch the image and price of the ideas that have a product URL", runRefreshIdeas},
}

func main() {
	if err := runSubcommand(os.Args[1:]); err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, "oskastund:", err)
		os.Exit(1)
	}
}

func runSubcommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)

	usage := "usage: oskastund COMMAND\n"
	for _, subcommand := range subcommands {
		if len(arguments) > 0 && arguments[0] == subcommand.name {
			return subcommand.run(ctx, arguments[1:])
		}
		usage += fmt.Sprintf("\n  %-16s %s", subcommand.name, subcommand.summary)
	}
	return errors.New(usage)
}
