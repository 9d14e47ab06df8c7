"""Greetings and replies that are too short for an n-gram model to classify."""

COMMON_PHRASES = {
    "ca": "hola, bon dia, bona nit, gràcies, si us plau, adéu, sí, no",
    "cs": "ahoj, dobrý den, děkuji, prosím, ano, ne",
    "da": "hej, godmorgen, tak, farvel, undskyld, ja, nej",
    "de": "hallo, guten morgen, guten tag, gute nacht, danke, bitte, tschüss, hilfe, ja, nein",
    "en": "hello, hi, hey, good morning, good night, thanks, thank you, please, sorry, excuse me, "
    "goodbye, bye, help, welcome, yes, no",
    "es": "hola, buenos días, buenos dias, buenas tardes, buenas noches, gracias, por favor, "
    "perdón, lo siento, adiós, adios, ayuda, de nada, sí, si, no",
    "fi": "hei, moi, huomenta, kiitos, anteeksi, kyllä, ei",
    "fr": "bonjour, bonsoir, salut, merci, s'il vous plaît, pardon, au revoir, oui, non",
    "hu": "szia, jó reggelt, köszönöm, kérem, igen, nem",
    "id": "halo, selamat pagi, terima kasih, tolong, maaf, ya, tidak",
    "it": "ciao, buongiorno, buonasera, grazie, prego, per favore, scusa, arrivederci, aiuto, "
    "sì, si, no",
    "nb": "hei, god morgen, takk, unnskyld, ja, nei",
    "nl": "hallo, hoi, goedemorgen, dank je, bedankt, alsjeblieft, doei, ja, nee",
    "pl": "cześć, dzień dobry, dziękuję, proszę, przepraszam, tak, nie",
    "pt": "olá, oi, bom dia, boa tarde, boa noite, obrigado, obrigada, por favor, desculpe, tchau, "
    "de nada, sim, não",
    "ro": "salut, bună, bună ziua, mulțumesc, te rog, da, nu",
    "ru": "привет, здравствуйте, спасибо, пожалуйста, пока, да, нет",
    "sv": "hej, god morgon, tack, hej då, förlåt, ja, nej",
    "sw": "jambo, habari, asante, karibu, ndiyo, hapana",
    "tr": "merhaba, günaydın, teşekkürler, lütfen, evet, hayır",
    "uk": "привіт, дякую, будь ласка, так, ні",
}


def find_phrase_languages(phrase: str) -> list[str]:
    """`phrase` must be in lower case, without punctuation around it."""
    return [code for code, phrases in COMMON_PHRASES.items() if phrase in phrases.split(", ")]
