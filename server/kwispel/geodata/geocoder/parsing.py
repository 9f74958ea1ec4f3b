"""Lists the ways to read a query as a name, a house number and an area.

"Plein 1944" is a name and "Plein 12" an address; only the index can tell, so each is tried.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from kwispel.geodata.geocoder.keys import build_number_key
from kwispel.geodata.text import fold_text

MAX_WORD_COUNT = 12
MAX_AREA_WORD_COUNT = 4
MAX_READING_COUNT = 32
MAX_NUMBER_WORD_COUNT = 3

NUMBER_WORD = re.compile(r"[0-9]{1,5}([a-z]{1,4}[0-9]*)?")
SUFFIX_WORD = re.compile(r"[0-9]{1,4}[a-z]?|[a-z][0-9]*|bis|bs[a-z]?|bus|bte|hs|ii+|rd|zw")
# A town, or a postcode with all of its digits.
AREA = re.compile(r"([0-9]{4})?[^0-9]*")
NAME_JOINED_TO_NUMBER = re.compile(r"(?<=[a-z]{4})(?=[0-9])")
POSTCODE_BEFORE_TOWN = re.compile(r"\b[1-9][0-9]{3}( ?[a-z]{2})? (?![a-z]{2}$)(?=[a-z])")
TRAILING_COUNTRY = re.compile(r" (nederland|(the )?netherlands|pays bas|belgi(e|que|um))$")

Words = tuple[str, ...]


@dataclass(frozen=True)
class Reading:
    name: Words
    # A town or postcode in which to look for the name; empty for none.
    area: Words
    number_key: str | None
    # The last part of the query may still be being typed, so it matches as a prefix.
    is_area_last: bool
    # The house number stands between the name and the area, and so delimits both.
    is_postal_order: bool = False


def list_word_sequences(query: str) -> list[Words]:
    """Return the query's words, also without a postcode that merely precedes the town."""
    text = TRAILING_COUNTRY.sub("", NAME_JOINED_TO_NUMBER.sub(" ", fold_text(query)))
    words = tuple(text.split()[:MAX_WORD_COUNT])
    words_without_postcode = tuple(POSTCODE_BEFORE_TOWN.sub("", text).split()[:MAX_WORD_COUNT])
    return [words_without_postcode, words]


def extract_house_numbers(words: Words) -> Iterator[tuple[Words, str | None, Words]]:
    """Yield each possible house number between the words around it, then all words without one."""
    for start, word in enumerate(words):
        if not NUMBER_WORD.fullmatch(word):
            continue
        for end in range(start + 1, min(start + MAX_NUMBER_WORD_COUNT, len(words)) + 1):
            if not all(map(SUFFIX_WORD.fullmatch, words[start + 1 : end])):
                break
            yield words[:start], build_number_key(" ".join(words[start:end])), words[end:]
    yield words, None, ()


def split_off_area(before: Words, number_key: str | None, after: Words) -> Iterator[Reading]:
    words = before + after
    # The "a" of "Kerkstraat 9 a" is a suffix rather than the start of a town.
    is_area_after_number = not all(map(SUFFIX_WORD.fullmatch, after))
    if words:
        yield Reading(words, (), number_key, is_area_last=False)
    for length in range(1, min(MAX_AREA_WORD_COUNT + 1, len(words))):
        yield Reading(
            words[:-length],
            words[-length:],
            number_key,
            is_area_last=True,
            is_postal_order=is_area_after_number and length == len(after),
        )
        yield Reading(words[length:], words[:length], number_key, is_area_last=False)


def list_readings(query: str) -> list[Reading]:
    """Return at most MAX_READING_COUNT readings, those with the shortest area first."""
    readings = dict.fromkeys(
        reading
        for words in list_word_sequences(query)
        for before, number_key, after in extract_house_numbers(words)
        for reading in split_off_area(before, number_key, after)
        if not reading.area or AREA.fullmatch(" ".join(reading.area))
    )
    return list(islice(sorted(readings, key=lambda reading: len(reading.area)), MAX_READING_COUNT))
