"""Image operations that turn photographed text into the upright black on white Tesseract reads."""

import cv2
import numpy as np

from tolka.engines.ocr.base import Corners, Pixels

LINE_HEIGHT = 48
LINE_PADDING = 12
MAX_SKEW_DEGREES = 20


def measure_corners(corners: Corners) -> tuple[float, float]:
    """Return the width and height of the quadrilateral."""
    top_left, top_right, _, bottom_left = corners
    return (
        float(np.linalg.norm(top_right - top_left)),
        float(np.linalg.norm(bottom_left - top_left)),
    )


def crop_upright(pixels: Pixels, corners: Corners) -> Pixels:
    """Warp the quadrilateral to a rectangle of the same size."""
    width, height = (max(round(length), 2) for length in measure_corners(corners))
    rectangle = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    transform = cv2.getPerspectiveTransform(corners, rectangle)
    return np.asarray(
        cv2.warpPerspective(pixels, transform, (width, height), borderMode=cv2.BORDER_REPLICATE)
    )


def pad_to_aspect_ratio(pixels: Pixels, min_ratio: float) -> Pixels:
    """Extend the shorter side to `min_ratio` of the longer. Positions stay the same."""
    height, width = pixels.shape[:2]
    min_length = round(max(height, width) * min_ratio)
    bottom, right = max(min_length - height, 0), max(min_length - width, 0)
    if not bottom and not right:
        return pixels
    color = np.median(pixels[::8, ::8], axis=(0, 1)).tolist()
    return np.asarray(
        cv2.copyMakeBorder(pixels, 0, bottom, 0, right, cv2.BORDER_CONSTANT, value=color)
    )


def convert_to_gray(pixels: Pixels) -> Pixels:
    return np.asarray(cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY))


def remove_shadows(gray: Pixels, kernel_size: int) -> Pixels:
    """Divide by the paper's brightness. `kernel_size` must exceed the widest stroke."""
    kernel = np.ones((kernel_size, kernel_size), np.uint8)
    paper = cv2.morphologyEx(gray, cv2.MORPH_CLOSE, kernel)
    return np.asarray(cv2.divide(gray, paper, scale=255))


def normalize_line(crop: Pixels) -> Pixels:
    """Return one line of text as dark on white at full contrast, at the size of the crop."""
    gray = convert_to_gray(crop)
    # The median of each neighbourhood is its background, so the sign of the larger
    # deviations from it tells light text from dark, also under a shadow.
    background = cv2.medianBlur(gray, min(gray.shape[0] * 2 + 1, 255))
    deviation = gray.astype(np.float32) - background
    if np.mean(deviation**3) > 0:
        gray = 255 - gray
    flat = remove_shadows(gray, max(gray.shape[0] // 2, 3))
    # Most pixels are background, which must be as white as the padding around the line.
    flat = np.minimum(flat, np.uint8(np.percentile(flat, 60)))
    return np.asarray(cv2.normalize(flat, flat, 0, 255, cv2.NORM_MINMAX))


def scale_line(crop: Pixels) -> Pixels:
    scale = LINE_HEIGHT / crop.shape[0]
    size = (max(round(crop.shape[1] * scale), 1), LINE_HEIGHT)
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(crop, size, interpolation=interpolation))


def prepare_line(crop: Pixels) -> Pixels:
    return np.pad(normalize_line(scale_line(crop)), LINE_PADDING, constant_values=255)


def estimate_skew(gray: Pixels) -> float:
    """Return the clockwise angle in degrees at which the ink forms the sharpest rows."""
    rows, columns = np.nonzero(gray[::3, ::3] < 128)
    if rows.size == 0:
        return 0.0
    step = max(rows.size // 20_000, 1)
    rows, columns = rows[::step], columns[::step]

    def measure_sharpness(degrees: float) -> int:
        radians = np.radians(degrees)
        projected = np.rint(rows * np.cos(radians) - columns * np.sin(radians)).astype(int)
        return int(np.sum(np.bincount(projected - projected.min()) ** 2))

    coarse = max(range(-MAX_SKEW_DEGREES, MAX_SKEW_DEGREES + 1), key=measure_sharpness)
    return max((coarse + tenths / 10 for tenths in range(-9, 10)), key=measure_sharpness)


def prepare_scan(pixels: Pixels) -> tuple[Pixels, Corners]:
    """Return the cleaned, deskewed page and the affine matrix that maps it back to `pixels`."""
    gray = remove_shadows(np.asarray(cv2.medianBlur(convert_to_gray(pixels), 3)), 41)
    height, width = gray.shape
    matrix = cv2.getRotationMatrix2D((width / 2, height / 2), estimate_skew(gray), 1)
    # The canvas grows so that the rotation cuts off no corner.
    size = np.abs(matrix[:, :2]) @ (width, height)
    matrix[:, 2] += (size - (width, height)) / 2
    upright = cv2.warpAffine(gray, matrix, (round(size[0]), round(size[1])), borderValue=(255,))
    return np.asarray(upright), cv2.invertAffineTransform(matrix).astype(np.float32)
