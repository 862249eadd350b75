package catalog

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"oskastund/server/internal/model"
)

const maxFileMegabytes = 100

// csvRow is a CSV record whose cells are trimmed, without the empty cells at its end.
type csvRow struct {
	line  int
	cells []string
	// err is set, and cells is nil, when the record's quoting is malformed.
	err error
}

func (r csvRow) isEmpty() bool { return r.err == nil && len(r.cells) == 0 }

// getCell returns "" when index is out of range.
func (r csvRow) getCell(index int) string {
	if index < 0 || index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

// readText decodes UTF-8, or UTF-16 with a byte order mark, and ends every line with a line feed.
func readText(file io.Reader) (string, error) {
	const maxBytes = maxFileMegabytes << 20
	content, err := io.ReadAll(io.LimitReader(transform.NewReader(file, unicode.BOMOverride(transform.Nop)), maxBytes+1))
	if err != nil {
		return "", err
	}
	if len(content) > maxBytes {
		return "", fmt.Errorf("the file exceeds %d MB: split it and import each part", maxFileMegabytes)
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(content))
	if !utf8.ValidString(text) {
		index := slices.IndexFunc(strings.Split(text, "\n"), func(line string) bool { return !utf8.ValidString(line) })
		return "", fmt.Errorf(`line %d is not UTF-8 text: save the file as "CSV UTF-8"`, index+1)
	}
	return norm.NFC.String(text), nil
}

// readRows yields every record of text, including the malformed ones.
func readRows(text string, delimiter rune) iter.Seq[csvRow] {
	return func(yield func(csvRow) bool) {
		lines := strings.Split(text, "\n")
		reader := newCSVReader(text, delimiter)
		for {
			row, hasRow := readRow(reader, lines)
			if !hasRow || !yield(row) {
				return
			}
		}
	}
}

func readRow(reader *csv.Reader, lines []string) (row csvRow, hasRow bool) {
	cells, err := reader.Read()
	if err == nil {
		line, _ := reader.FieldPos(0)
		return csvRow{line: line, cells: normalizeCells(cells)}, true
	}
	parseErr, isParseErr := errors.AsType[*csv.ParseError](err)
	if !isParseErr {
		return csvRow{}, false // The only other error of an in-memory reader is io.EOF.
	}
	if parseErr.Line > parseErr.StartLine {
		err = fmt.Errorf("a quotation mark is not closed, so the lines up to %d are unreadable", parseErr.Line)
		return csvRow{line: parseErr.StartLine, err: err}, true
	}
	// A quote in an unquoted cell, as in `43" TV`, is text. LazyQuotes applies to this line only,
	// because on the whole file an unclosed quote would silently absorb the following rows.
	if errors.Is(err, csv.ErrBareQuote) {
		lineReader := newCSVReader(lines[parseErr.Line-1], reader.Comma)
		lineReader.LazyQuotes = true
		cells, err = lineReader.Read()
		return csvRow{line: parseErr.Line, cells: normalizeCells(cells), err: err}, true
	}
	return csvRow{line: parseErr.Line, err: parseErr.Err}, true
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With tabs, trimming would also drop the delimiter after an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func normalizeCells(cells []string) []string {
	for index, cell := range cells {
		cells[index] = strings.Join(strings.Fields(model.NormalizeText(cell)), " ")
	}
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	return cells
}
