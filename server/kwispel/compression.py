"""Compresses JSON and HTML with libdeflate, whose gzip is smaller and faster than zlib's."""

import deflate
from flask import Response, request

COMPRESSIBLE_MIMETYPES = {"application/json", "text/html"}
# Below this, the gzip header and the time outweigh the saving.
MIN_BYTE_COUNT = 500
COMPRESSION_LEVEL = 7


def compress_response(response: Response) -> Response:
    if response.mimetype not in COMPRESSIBLE_MIMETYPES:
        return response
    response.vary.add("Accept-Encoding")
    content = response.get_data()
    if request.accept_encodings["gzip"] and len(content) >= MIN_BYTE_COUNT:
        response.set_data(bytes(deflate.gzip_compress(content, COMPRESSION_LEVEL)))
        response.content_encoding = "gzip"
    return response
