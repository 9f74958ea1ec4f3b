import pytest
from hypothesis import given
from hypothesis import strategies as st

from kwispel.geodata.text import fold_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Café 't Hoekje", "cafe t hoekje"),
        ("’t hoekje", "t hoekje"),
        ("ʼs-Hertogenbosch", "s hertogenbosch"),
        ("Ĳmuiden", "ijmuiden"),
        ("  Rue de l'Œuvre ", "rue de l oeuvre"),
        ("Straße", "strasse"),
        ("%_\x00🐕", ""),
    ],
)
def test_text_is_folded(text, expected):
    assert fold_text(text) == expected


@given(st.text())
def test_folding_twice_changes_nothing(text):
    assert fold_text(fold_text(text)) == fold_text(text)
