package guest

import "io/fs"

// These functions read embedded files, so an error is a defect of the build.

func mustGlob(files fs.FS, pattern string) []string {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		panic(err)
	}
	return paths
}

func mustReadFile(files fs.FS, filePath string) []byte {
	content, err := fs.ReadFile(files, filePath)
	if err != nil {
		panic(err)
	}
	return content
}

func mustConcatenateFiles(files fs.FS, pattern string) string {
	var content []byte
	for _, filePath := range mustGlob(files, pattern) {
		content = append(content, mustReadFile(files, filePath)...)
	}
	return string(content)
}
