"""Unicode for the characters that documents write through a font or a raised baseline."""

from string import ascii_letters

SUPERSCRIPTS = str.maketrans("0123456789+-−", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻")
SUBSCRIPTS = str.maketrans("0123456789", "₀₁₂₃₄₅₆₇₈₉")

# Word stores a character of the Symbol font as this offset plus its code in that font.
SYMBOL_OFFSET = 0xF000
_SYMBOL_CODES = ascii_letters + "\xa3\xb0\xb1\xb3\xb4\xb8\xb9\xbb-+<=>"
_SYMBOL_CHARACTERS = "αβχδεφγηιϕκλμνοπθρστυϖωξψζΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ≤°±≥×÷≠≈−+<=>"
SYMBOLS = {
    SYMBOL_OFFSET + ord(code): character
    for code, character in zip(_SYMBOL_CODES, _SYMBOL_CHARACTERS, strict=True)
}
