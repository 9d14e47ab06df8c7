"""Opens PDFs and renders their pages with PDFium."""

import math
import threading

import numpy as np
import pypdfium2
import pypdfium2.raw as pdfium

from tolka.engines.ocr.base import Pixels
from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.layout.geometry import Frame

# PDFium is not thread-safe, even across documents. Hold this lock around every use.
PDFIUM_LOCK = threading.RLock()

MAX_RENDERED_PIXEL_COUNT = 9_000_000


def open_pdf(content: bytes) -> pypdfium2.PdfDocument:
    try:
        return pypdfium2.PdfDocument(content)
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY):
            message = "The PDF needs a password."
            raise FileProcessingError(FailureCode.PASSWORD_PROTECTED, message) from error
        raise FileProcessingError(FailureCode.DAMAGED_FILE, "The PDF is damaged.") from error


def render_page(page: pypdfium2.PdfPage, scale: float) -> tuple[Pixels, float]:
    """Return RGB pixels and the pixels per point, which is lowered for an oversized page."""
    width, height = page.get_size()
    scale = min(scale, math.sqrt(MAX_RENDERED_PIXEL_COUNT / (width * height)))
    bitmap = page.render(scale=scale, rev_byteorder=True)
    pixels = np.array(bitmap.to_numpy()[..., :3])
    bitmap.close()
    return pixels, scale


def get_view_frame(page: pypdfium2.PdfPage) -> Frame:
    """Return the frame of the page as displayed, in PDF space with the y axis negated."""
    left, bottom, right, top = page.get_bbox()
    rotation = page.get_rotation()
    x, y = {0: (left, top), 90: (left, bottom), 180: (right, bottom), 270: (right, top)}[rotation]
    return Frame(x, -y, -math.radians(rotation))
