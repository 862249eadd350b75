package catalog

import (
	"slices"
	"strings"
	"testing"

	"golang.org/x/text/encoding/unicode"

	"oskastund/server/internal/model"
)

func readProducts(t *testing.T, content string) ([]model.Product, []RejectedRow) {
	t.Helper()
	products, rejectedRows, err := ReadProductCSV(strings.NewReader(content))
	if err != nil {
		t.Fatal(err)
	}
	return products, rejectedRows
}

func TestReadProductCSVAcceptsSpreadsheetForms(t *testing.T) {
	utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("barcode\tname\r\n020000000008\tPúði\r\n")
	if err != nil {
		t.Fatal(err)
	}
	expected := []model.Product{{Barcode: "00020000000008", Name: "Púði"}}
	for name, content := range map[string]string{
		"plain":                   "barcode,name\n020000000008,Púði\n",
		"byte order mark, CRLF":   "\uFEFFbarcode,name\r\n020000000008,Púði\r\n",
		"carriage returns":        "barcode,name\r020000000008,Púði",
		"UTF-16":                  utf16Content,
		"semicolons, sep line":    "sep=;\nbarcode;name\n020000000008;Púði\n",
		"tabs, empty first cell":  "id\tbarcode\tname\n\t020000000008\tPúði\n",
		"title and empty rows":    "Vörulisti, janúar;;\n;;\nbarcode;name;\n;;\n020000000008;Púði;\n\n",
		"Icelandic titles":        "Verð;Vöruheiti;Strikamerki\n3.990;Púði;020000000008\n",
		"decorated titles":        " EAN-13 (required),Description,Product_Name\n020000000008,Soft,Púði\n",
		"spaces around cells":     "barcode, name\n 020000000008\u00A0, \"Púði\"\n",
		"decomposed accents":      "barcode,name\n020000000008,Pu\u0301ði\n",
		"repeated header and row": "barcode,name\n020000000008,Púði\nbarcode,name\n0020000000008,Púði\n",
		"lost leading zero":       "barcode,name\n20000000008,Púði\n",
		"apostrophe marker":       "barcode,name\n'020000000008,Púði\n",
		"formula marker":          "barcode,name\n=\"020000000008\",Púði\n",
		"number with decimals":    "barcode;name\n20.000.000.008,00;Púði\n",
	} {
		t.Run(name, func(t *testing.T) {
			if products, rejectedRows := readProducts(t, content); !slices.Equal(products, expected) || len(rejectedRows) > 0 {
				t.Fatalf("read %+v and rejected %v, expected %+v", products, rejectedRows, expected)
			}
		})
	}
}

func TestReadProductCSVKeepsQuotationMarkInUnquotedName(t *testing.T) {
	products, _ := readProducts(t, "barcode,name,brand\n2000000000008,43\" TV,Samsung\n")
	if expected := []model.Product{{Barcode: "02000000000008", Name: `43" TV`, Brand: "Samsung"}}; !slices.Equal(products, expected) {
		t.Fatalf("read %+v, expected %+v", products, expected)
	}
}

func TestReadProductCSVRejectsRowWithLineAndCause(t *testing.T) {
	const precedingLines = "Title\nbarcode,name\n\n2000000000008,\"Two\nlines\"\n"
	for row, expectedCause := range map[string]string{
		"2.00000E+12,Vase":                          "scientific notation",
		"2000000000016,Vase":                        "incorrect check digit",
		"10266,Vase":                                "has 5 digits",
		"ABC-2000000000015,Vase":                    "other than digits",
		",Vase":                                     "barcode is empty",
		"2000000000015,":                            "name is empty",
		"2000000000015,#N/A":                        "spreadsheet error",
		"2000000000015,Vase, clear":                 "3 cells",
		"2000000000008,Vase":                        "also on line 4",
		"2000000000015,\"Vase\n2000000000022,Bowl":  "lines up to 7",
		"2000000000015," + strings.Repeat("á", 121): "121 characters",
	} {
		t.Run(expectedCause, func(t *testing.T) {
			_, rejectedRows := readProducts(t, precedingLines+row+"\n")
			if len(rejectedRows) != 1 || rejectedRows[0].Line != 6 || !strings.Contains(rejectedRows[0].Reason, expectedCause) {
				t.Fatalf("rejected %v, expected line 6 with %q", rejectedRows, expectedCause)
			}
		})
	}
}

func TestReadProductCSVRejectsUnusableFile(t *testing.T) {
	for content, expectedCause := range map[string]string{
		"":                     "no header row",
		"2000000000008,Vase\n": "no header row",
		"barcode,name\n2000000000008,P\xfa\xf0i\n":     "line 2 is not UTF-8",
		"barcode,name,name\n2000000000008,Vase,Vasi\n": "more than one column",
	} {
		if _, _, err := ReadProductCSV(strings.NewReader(content)); err == nil || !strings.Contains(err.Error(), expectedCause) {
			t.Errorf("ReadProductCSV(%q) returned %v, expected an error with %q", content, err, expectedCause)
		}
	}
}
