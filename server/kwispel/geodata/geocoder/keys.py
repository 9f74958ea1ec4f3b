"""Turns names and queries into search keys: folded words, joined without spaces."""

import re
import string
from collections.abc import Sequence
from itertools import islice, product

from kwispel.geodata.text import fold_text

MAX_SPELLING_COUNT = 6

ABBREVIATIONS = {
    "1e": ["eerste"],
    "2e": ["tweede"],
    "3e": ["derde"],
    "4e": ["vierde"],
    "av": ["avenue"],
    "ave": ["avenue"],
    "bd": ["boulevard"],
    "bld": ["boulevard"],
    "blvd": ["boulevard"],
    "boul": ["boulevard"],
    "burg": ["burgemeester"],
    "ch": ["chaussee", "chemin"],
    "chee": ["chaussee"],
    "cs": ["centraal"],
    "dr": ["dokter", "doctor", "docteur"],
    "gen": ["generaal", "general"],
    "imp": ["impasse"],
    "kon": ["koningin", "koning"],
    "mgr": ["monseigneur"],
    "mr": ["meester"],
    "pl": ["place", "plein"],
    "pr": ["prins", "prinses"],
    "prof": ["professor", "professeur"],
    "r": ["rue"],
    "rte": ["route"],
    "sq": ["square"],
    "st": ["sint", "saint"],
    "ste": ["sainte"],
    "v": ["van"],
    "vd": ["vande", "vander", "vanden"],
}
# Dutch joins the street type to the name: "Kerkstr." is Kerkstraat.
ABBREVIATED_ENDINGS = {
    "str": "straat",
    "ln": "laan",
    "pln": "plein",
    "stwg": "steenweg",
    "stw": "steenweg",
    "gr": "gracht",
}
PARTICLES = frozenset(
    "a aan au aux d de den der des du en et het l la le les op s t ten ter van".split()  # noqa: SIM905
)
NUMBER_OR_LETTERS = re.compile(r"\d+|[^\d ]+")


def split_bilingual_name(name: str) -> list[str]:
    """Split "Rue du Canal - Vaartstraat" or "Forest Est/Vorst Oost" into its languages."""
    return [part.strip() for part in re.split(r" - |/", name) if fold_text(part)]


def expand_word(word: str) -> list[str]:
    expanded_endings = [
        word.removesuffix(ending) + full_ending
        for ending, full_ending in ABBREVIATED_ENDINGS.items()
        if word.endswith(ending)
    ]
    return [*ABBREVIATIONS.get(word, expanded_endings), word]


def list_spellings(words: Sequence[str]) -> list[tuple[str, ...]]:
    """Return `words` with their abbreviations written out in each possible way, and as given."""
    expansions = islice(product(*map(expand_word, words)), MAX_SPELLING_COUNT)
    return list(dict.fromkeys([*expansions, tuple(words)]))


def build_unordered_key(words: Sequence[str]) -> str:
    """Return a key that is the same for "rue du canal" and "canal rue"."""
    return build_whole_key(sorted(word for word in words if word not in PARTICLES))


def build_whole_key(words: Sequence[str]) -> str:
    """Join `words` between two "#", which keep the key out of prefix matches."""
    return "#" + "".join(words) + "#"


def build_query_keys(words: Sequence[str]) -> set[str]:
    """Return every key under which a name of `words` may be stored."""
    keys = set()
    for spelling in list_spellings(words):
        keys.add("".join(spelling))
        if len(spelling) > 1:
            keys |= {build_whole_key(spelling), build_unordered_key(spelling)}
    return keys


def build_number_key(house_number: str) -> str:
    """Return "42 a" for "42A", "42-a" and "42 A". "9-2" stays distinct from "92"."""
    return " ".join(NUMBER_OR_LETTERS.findall(fold_text(house_number)))


def list_one_edit_variants(key: str) -> set[str]:
    """Return every key that one deletion, transposition, substitution or insertion gives."""
    variants = set()
    for index in range(len(key) + 1):
        head, tail = key[:index], key[index:]
        variants |= {head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]}
        for letter in string.ascii_lowercase:
            variants |= {head + letter + tail[1:], head + letter + tail}
    return variants - {key}
