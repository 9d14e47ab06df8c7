from tolka.speech.stabilizer import CaptionStabilizer, CaptionText, TranslationStabilizer


def apply_hypotheses(stabilizer, hypotheses):
    """The hypotheses are 400 ms of audio apart. Returns the last caption."""
    return [stabilizer.update_caption(text, 400 * i) for i, text in enumerate(hypotheses)][-1]


def stabilize_hypotheses(*hypotheses):
    return apply_hypotheses(CaptionStabilizer(), hypotheses)


def stabilize_translations(*hypotheses):
    return apply_hypotheses(TranslationStabilizer(), hypotheses)


def test_first_hypothesis_is_provisional():
    assert stabilize_hypotheses("I have a") == CaptionText("", "I have a")


def test_repeated_words_become_stable_except_the_last():
    assert stabilize_hypotheses(*["I have a"] * 3) == CaptionText("I have", " a")


def test_briefly_repeated_word_can_still_be_corrected():
    caption = stabilize_hypotheses("I can take it", "I can take it", "I can't take it")

    assert caption == CaptionText("I", " can't take it")


def test_stable_words_survive_a_revised_hypothesis():
    caption = stabilize_hypotheses(*["I have a"] * 3, "I had a dream")

    assert caption == CaptionText("I have a", " dream")


def test_word_inserted_among_the_stable_words_doubles_none():
    caption = stabilize_hypotheses(*["take the red pill"] * 3, "please take the red pill now")

    assert caption.text == "take the red pill now"


def test_text_without_spaces_stabilizes_by_character():
    assert stabilize_hypotheses(*["我胸口疼"] * 3) == CaptionText("我胸口", "疼")


def test_translated_words_appear_only_after_lasting_agreement():
    assert stabilize_translations("el rojo", "el coche rojo", "el coche rojo es").text == "el"


def test_newest_translated_words_are_provisional():
    caption = stabilize_translations("el coche", *["el coche rojo es"] * 3)

    assert caption == CaptionText("el coche", " rojo")


def test_contradicted_translation_stops_growing():
    caption = stabilize_translations(*["un banco alto"] * 3, *["la orilla del río"] * 3)

    assert caption.text == "un banco"
