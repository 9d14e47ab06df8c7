from tolka.speech.stabilizer import CaptionStabilizer, CaptionText, TranslationStabilizer


def stabilize_hypotheses(*hypotheses):
    stabilizer = CaptionStabilizer()
    return [stabilizer.update_caption(hypothesis) for hypothesis in hypotheses][-1]


def stabilize_translations(*hypotheses):
    """The hypotheses are 300 ms of audio apart."""
    stabilizer = TranslationStabilizer()
    return [stabilizer.update_caption(text, 300 * i) for i, text in enumerate(hypotheses)][-1].text


def test_first_hypothesis_is_provisional():
    assert stabilize_hypotheses("I have a") == CaptionText("", "I have a")


def test_repeated_words_become_stable_except_the_last():
    assert stabilize_hypotheses(*["I have a"] * 3) == CaptionText("I have", " a")


def test_stable_words_survive_a_revised_hypothesis():
    caption = stabilize_hypotheses(*["I have a"] * 3, "I had a dream")

    assert caption == CaptionText("I have a", " dream")


def test_word_inserted_among_the_stable_words_doubles_none():
    caption = stabilize_hypotheses(*["take the red pill"] * 3, "please take the red pill now")

    assert caption.text == "take the red pill now"


def test_text_without_spaces_stabilizes_by_character():
    assert stabilize_hypotheses(*["我胸口疼"] * 3) == CaptionText("我胸口", "疼")


def test_translated_words_appear_only_after_lasting_agreement():
    assert stabilize_translations("el rojo", "el coche rojo", "el coche rojo es") == "el"


def test_contradicted_translation_stops_growing():
    caption = stabilize_translations(*["un banco alto"] * 3, *["la orilla del río"] * 3)

    assert caption == "un banco"
