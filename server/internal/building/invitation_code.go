package building

import (
	"crypto/rand"
	"strings"
	"unicode"

	"oblo/internal/text"
)

const (
	// codeAlphabet leaves out 0, O, 1, I and L, which are easily confused on paper.
	codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	codeLength   = 8
)

// FormatCode groups a code as XXXX-XXXX for reading.
func FormatCode(code string) string {
	return code[:codeLength/2] + "-" + code[codeLength/2:]
}

// generateCode discards the random characters outside the alphabet, which keeps the rest uniform.
func generateCode() string {
	var code []byte
	for len(code) < codeLength {
		var random [1]byte
		rand.Read(random[:])
		if strings.IndexByte(codeAlphabet, random[0]) >= 0 {
			code = append(code, random[0])
		}
	}
	return string(code)
}

// normalizeCode ignores case, white space and any kind of hyphen.
func normalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, text.ToComparisonKey(input))
}
