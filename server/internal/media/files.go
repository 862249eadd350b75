package media

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
)

const (
	directoryMode       = 0o750
	temporaryFilePrefix = "temporary-"
)

func checkWritable(directory string) error {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, temporaryFilePrefix)
	if err != nil {
		return err
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}

// writeFileDurably makes path appear with all of data or not at all, and
// returns once the file and its directory entries would survive a power loss.
func writeFileDurably(path string, data []byte) error {
	directory := filepath.Dir(path)
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, temporaryFilePrefix)
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())

	_, writeErr := file.Write(data)
	if err := errors.Join(writeErr, file.Sync(), file.Close()); err != nil {
		return err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return err
	}
	return errors.Join(syncDirectory(directory), syncDirectory(filepath.Dir(directory)))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func removeIfExists(path string) error {
	return ignoreNotExist(os.Remove(path))
}

// ignoreNotExist drops the error for a file that another server has deleted.
func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
