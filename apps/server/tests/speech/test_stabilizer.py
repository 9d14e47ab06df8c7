from tolka.speech.stabilizer import CaptionStabilizer, CaptionText


def stabilize_hypotheses(*hypotheses):
    stabilizer = CaptionStabilizer(holdback_word_count=1)
    return [stabilizer.update_caption(hypothesis) for hypothesis in hypotheses][-1]


def test_first_hypothesis_is_provisional():
    assert stabilize_hypotheses("I have a") == CaptionText("", "I have a")


def test_repeated_words_become_stable_except_the_last():
    assert stabilize_hypotheses(*["I have a"] * 3) == CaptionText("I have", " a")


def test_stable_words_survive_a_revised_hypothesis():
    caption = stabilize_hypotheses(*["I have a"] * 3, "I had a dream")

    assert caption == CaptionText("I have", " a dream")


def test_word_inserted_among_the_stable_words_doubles_none():
    caption = stabilize_hypotheses(*["take the red pill"] * 3, "please take the red pill now")

    assert caption.text == "take the red pill now"


def test_text_without_spaces_stabilizes_by_character():
    assert stabilize_hypotheses(*["我胸口疼"] * 3) == CaptionText("我胸口", "疼")
