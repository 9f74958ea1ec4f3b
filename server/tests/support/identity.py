"""The local identity issuer, served over HTTP on the loopback interface."""

from contextlib import contextmanager
from hashlib import sha256
from threading import Thread
from uuid import uuid4

from flask import Flask
from werkzeug.serving import make_server

from dev.server.identity_issuer import IdentityIssuer


class RunningIssuer(IdentityIssuer):
    def __init__(self, key_path):
        super().__init__(key_path)
        app = Flask(__name__)
        app.register_blueprint(self.create_blueprint())
        self.server = make_server("127.0.0.1", 0, app, threaded=True)
        self.settings = self.build_settings(f"http://127.0.0.1:{self.server.port}")

    def create_sign_in(self, provider, address="sanne@example.com", sign=None, **claims):
        """Return a request body whose token has `claims` in place of the valid ones."""
        nonce = uuid4().hex
        valid_claims = self.build_claims(provider, address, sha256(nonce.encode()).hexdigest())
        return {"identityToken": (sign or self.sign_claims)(valid_claims | claims), "nonce": nonce}


@contextmanager
def run_identity_issuer(key_path):
    issuer = RunningIssuer(key_path)
    Thread(target=issuer.server.serve_forever, daemon=True).start()
    try:
        yield issuer
    finally:
        issuer.server.shutdown()
