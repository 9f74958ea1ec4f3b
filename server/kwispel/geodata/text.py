"""Folds names and search text to the form in which they are compared."""

import re
import unicodedata

COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")
# U+02BC is an apostrophe that Unicode classifies as a letter.
WORD = re.compile(r"[^\W_\u02bc]+")
UNDECOMPOSED_LETTERS = str.maketrans({"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d"})


def fold_text(text: str) -> str:
    """Return the words of `text` in lower case without accents, joined by single spaces.

    Anything other than a letter or a digit separates words: "Café 't Hoekje" becomes
    "cafe t hoekje", and text without any letter or digit becomes "".
    """
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = COMBINING_MARKS.sub("", decomposed).translate(UNDECOMPOSED_LETTERS)
    return " ".join(WORD.findall(unaccented))
