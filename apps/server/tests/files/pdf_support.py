from fpdf import FPDF

from tests.files.samples import (
    LEFT_COLUMN,
    PDF_TITLE,
    RIGHT_COLUMN,
)
from tolka.files.formats.pdf_pages import open_pdf

PARAGRAPHS = [PDF_TITLE, *LEFT_COLUMN, *RIGHT_COLUMN]


def extract_text(content, index=0):
    with open_pdf(content) as pdf:
        return " ".join(pdf[index].get_textpage().get_text_bounded().split())


def create_page():
    pdf = FPDF(unit="pt")
    pdf.add_page()
    pdf.set_font("helvetica", size=11)
    return pdf
