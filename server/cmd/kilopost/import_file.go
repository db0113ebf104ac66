package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"kilopost/internal/importer/tabular"
)

// importFile is input that can be read more than once.
type importFile struct {
	content *os.File
	size    int64
	release func()
}

// openImportFile opens path. Standard input ("-") and pipes are first copied to a temporary file, since a workbook
// and the detection of the date order need random access. That also keeps a slow producer from holding the import lock.
func openImportFile(ctx context.Context, path string, stdin io.Reader) (importFile, error) {
	if path == "-" {
		return spoolInput(ctx, stdin)
	}
	file, err := os.Open(path)
	if err != nil {
		return importFile{}, err
	}
	release := func() { _ = file.Close() } // The file is only read.
	info, err := file.Stat()
	if err != nil {
		release()
		return importFile{}, err
	}
	if info.Mode().IsRegular() {
		return importFile{content: file, size: info.Size(), release: release}, nil
	}
	defer release()
	if info.IsDir() {
		return importFile{}, fmt.Errorf("<file> must be a file, got directory %s", path)
	}
	return spoolInput(ctx, file)
}

func spoolInput(ctx context.Context, stream io.Reader) (importFile, error) {
	file, err := os.CreateTemp("", "kilopost-import-")
	if err != nil {
		return importFile{}, fmt.Errorf("create a temporary file: %w", err)
	}
	// The copy may hold password hashes. Unlinked now, it cannot outlive even a killed process. Windows refuses to
	// remove an open file, so release tries again.
	_ = os.Remove(file.Name())
	spooled := importFile{content: file, release: func() {
		_ = file.Close()
		_ = os.Remove(file.Name())
	}}

	// A read of standard input cannot be cancelled, so the copy runs in a goroutine that an interrupt abandons.
	var size int64
	copyResult := make(chan error, 1)
	go func() {
		var copyErr error
		size, copyErr = io.Copy(file, io.LimitReader(stream, tabular.MaxCSVSize+1))
		copyResult <- copyErr
	}()
	select {
	case <-ctx.Done():
		err = ctx.Err()
	case err = <-copyResult:
	}
	if err == nil && size > tabular.MaxCSVSize {
		err = fmt.Errorf("input must be at most %d MiB; split it", tabular.MaxCSVSize>>20)
	}
	if err != nil {
		spooled.release()
		return importFile{}, fmt.Errorf("copy the input to a temporary file: %w", err)
	}
	spooled.size = size
	return spooled, nil
}
