"""Generates the documents and photos that the tests and benchmarks translate."""

import io

import docx
import numpy as np
from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.opc.packuri import PackURI
from docx.opc.part import Part
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from docx.shared import Inches
from fpdf import FPDF
from PIL import Image, ImageDraw, ImageFilter, ImageFont

from tolka.files.formats.pdf_pages import open_pdf, render_page
from tolka.files.layout.fonts import match_font
from tolka.files.layout.geometry import Typeface

MENU_TITLE = "Lunch menu"
MENU_ITEMS = [
    "Chicken with rice",
    "Fish of the day",
    "Bread and cheese",
    "Green salad",
    "Apple cake with cream",
    "Coffee with milk",
]
LEFT_COLUMN = [
    "Visit your doctor at least six weeks before the journey, because some vaccines need several "
    "doses. Bring a list of the medicines that you take every day.",
    "Keep your medicines in the original boxes, and carry them with you in a small bag.",
]
RIGHT_COLUMN = [
    "Drink water often and walk along the corridor every two hours. If you feel pain in your "
    "legs, tell the crew immediately and stay in your seat.",
    "The children should sleep as much as possible during a long flight over the ocean.",
]
PDF_TITLE = "Travel health guide"


def load_font(size, *, is_bold=False, language="en", character="a"):
    font = match_font(Typeface(is_bold=is_bold), language, character)
    return ImageFont.truetype(font.path, size, index=font.index)


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def draw_menu():
    image = Image.new("RGB", (1000, 1100), (246, 238, 220))
    draw = ImageDraw.Draw(image)
    draw.text((500, 170), MENU_TITLE, (150, 30, 30), load_font(76, is_bold=True), anchor="ms")
    for index, item in enumerate(MENU_ITEMS):
        baseline = 340 + 115 * index
        draw.text((110, baseline), item, (35, 35, 45), load_font(42), anchor="ls")
        draw.text((890, baseline), f"{14 - index}.50", (35, 35, 45), load_font(42), anchor="rs")
    return image


def add_shadow(image):
    shade = Image.new("L", image.size, 255)
    width, height = image.size
    ImageDraw.Draw(shade).polygon(
        [(0, 0), (width * 0.5, 0), (width * 0.2, height), (0, height)], 130
    )
    factors = np.asarray(shade.filter(ImageFilter.BoxBlur(25)))[..., None] / 255
    return Image.fromarray((np.asarray(image) * factors).astype(np.uint8))


def rotate_image(image, degrees):
    return image.rotate(degrees, Image.Resampling.BICUBIC, expand=True, fillcolor=(200, 195, 185))


def draw_street_scene(lines, **font_options):
    """A tilted sign with light letters on a dark plate, in front of random shapes."""
    generator = np.random.default_rng(7)
    scene = Image.new("RGB", (1400, 1000), (140, 170, 200))
    draw = ImageDraw.Draw(scene)
    for index in range(260):
        x, y = generator.integers(-50, 1400), generator.integers(-50, 1000)
        width, height = generator.integers(15, 170, 2)
        draw_shape = draw.rectangle if index % 2 else draw.ellipse
        draw_shape((x, y, x + width, y + height), tuple(generator.integers(40, 220, 3).tolist()))
    plate = Image.new("RGBA", (760, 110 * len(lines) + 90), (16, 60, 130, 255))
    draw = ImageDraw.Draw(plate)
    draw.rectangle((12, 12, plate.width - 12, plate.height - 12), outline="white", width=5)
    for index, line in enumerate(lines):
        font = load_font(68, is_bold=True, **font_options)
        draw.text((380, 125 + 110 * index), line, "white", font, anchor="ms")
    plate = plate.rotate(-9, Image.Resampling.BICUBIC, expand=True)
    scene.paste(plate, (300, 260), plate)
    return scene


def create_two_column_pdf(page_count=1, **encryption):
    """Has a picture, and stores the right column first to differ from reading order."""
    pdf = FPDF(unit="pt")
    if encryption:
        pdf.set_encryption(**encryption)
    for _ in range(page_count):
        pdf.add_page()
        pdf.set_font("helvetica", "B", 22)
        pdf.set_xy(40, 50)
        pdf.cell(515, 30, PDF_TITLE, align="C")
        pdf.set_font("helvetica", size=11)
        for left, column in ((310, RIGHT_COLUMN), (40, LEFT_COLUMN)):
            pdf.set_y(110)
            for paragraph in column:
                pdf.set_x(left)
                pdf.multi_cell(245, 15, paragraph, align="L")
                pdf.ln(14)
        pdf.image(Image.new("RGB", (8, 8), (0, 128, 128)), 40, 300, 120, 80)
    return bytes(pdf.output())


def create_blank_pdf(page_count=1):
    pdf = FPDF()
    for _ in range(page_count):
        pdf.add_page()
    return bytes(pdf.output())


def render_pdf(content, scale=1.0, index=0):
    with open_pdf(content) as pdf:
        return Image.fromarray(render_page(pdf[index], scale)[0])


def create_scanned_pdf(image, text_layer=None):
    pdf = FPDF(unit="pt")
    pdf.add_page()
    pdf.image(io.BytesIO(encode_image(image)), 0, 0, pdf.w, pdf.h, keep_aspect_ratio=True)
    if text_layer:
        pdf.set_font("helvetica", size=11)
        pdf.set_xy(40, 110)
        with pdf.local_context(text_mode="INVISIBLE"):
            pdf.multi_cell(245, 15, text_layer)
    return bytes(pdf.output())


def save_docx(document):
    output = io.BytesIO()
    document.save(output)
    return output.getvalue()


def create_docx(*paragraphs):
    """Each paragraph is a string, or a list of runs in which `*text*` is bold."""
    document = docx.Document()
    for runs in paragraphs:
        paragraph = document.add_paragraph()
        for run in [runs] if isinstance(runs, str) else runs:
            paragraph.add_run(run.strip("*")).bold = run.startswith("*") or None
    return save_docx(document)


def create_structured_docx():
    document = docx.Document()
    document.sections[0].header.paragraphs[0].text = "The green house"
    document.sections[0].footer.paragraphs[0].text = "The last page"
    document.add_heading("The new school", 1)

    paragraph = document.add_paragraph("Please read ")
    link_id = document.part.relate_to("https://example.org", RELATIONSHIP_TYPE.HYPERLINK, True)
    runs = f"""<w:p {nsdecls("w", "r")} xmlns:v="urn:schemas-microsoft-com:vml">
      <w:hyperlink r:id="{link_id}">
        <w:r><w:rPr><w:u w:val="single"/></w:rPr><w:t>the book</w:t></w:r>
      </w:hyperlink>
      <w:r><w:t xml:space="preserve"> before the lesson.</w:t></w:r>
      <w:r><w:rPr><w:vertAlign w:val="superscript"/></w:rPr><w:footnoteReference w:id="1"/></w:r>
      <w:r><w:t xml:space="preserve"> The teacher is ill.</w:t></w:r>
      <w:r><w:pict><v:shape
        type="#_x0000_t202" style="position:absolute;margin-left:330pt;width:99pt;height:30pt">
        <v:textbox>
        <w:txbxContent><w:p><w:r><w:t>The small box</w:t></w:r></w:p></w:txbxContent>
      </v:textbox></v:shape></w:pict></w:r>
    </w:p>"""
    paragraph._p.extend(parse_xml(runs))
    footnotes = f"""<w:footnotes {nsdecls("w")}><w:footnote w:id="1"><w:p>
      <w:r><w:footnoteRef/></w:r><w:r><w:t>The water is cold.</w:t></w:r>
    </w:p></w:footnote></w:footnotes>"""
    part = Part(
        PackURI("/word/footnotes.xml"),
        CONTENT_TYPE.WML_FOOTNOTES,
        footnotes.encode(),
        document.part.package,
    )
    document.part.relate_to(part, RELATIONSHIP_TYPE.FOOTNOTES)

    table = document.add_table(2, 2, style="Table Grid")
    table.cell(0, 0).merge(table.cell(0, 1)).text = "The big table"
    table.cell(1, 0).text = "The dog"
    table.cell(1, 1).add_table(1, 1).cell(0, 0).text = "The cat"
    picture = encode_image(Image.new("RGB", (8, 4), (0, 128, 128)), "PNG")
    document.add_picture(io.BytesIO(picture), Inches(1))
    return save_docx(document)
