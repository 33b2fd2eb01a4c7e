from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from asterism.errors import ApiError
from asterism.notifications import notify_subscribers
from asterism.purchases.apple import AppleVerifier
from asterism.purchases.google import GoogleVerifier
from asterism.purchases.models import Purchase, PurchaseStatus, Store
from asterism.purchases.schemas import PurchaseResponse
from asterism.purchases.verification import (
    PurchaseVerifier,
    PurchaseVerifiers,
    StoreUnavailableError,
    VerifiedPurchase,
)
from asterism.settings import Settings
from asterism.users.service import lock_user

STATUS_ORDER: list[PurchaseStatus] = ["pending", "paid", "failed"]


def create_verifiers(settings: Settings) -> PurchaseVerifiers:
    """Create a verifier for each store whose credentials are configured."""
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.apple_root_certificate_file:
        verifiers["apple"] = AppleVerifier(
            settings.apple_root_certificate_file.read_bytes(), settings.accept_test_purchases
        )
    if settings.google_service_account_file:
        verifiers["google"] = GoogleVerifier(
            settings.google_service_account_file.read_bytes(),
            settings.google_play_api_url,
            settings.accept_test_purchases,
        )
    return verifiers


async def verify_receipt(
    verifiers: PurchaseVerifiers, store: Store, receipt: str
) -> VerifiedPurchase:
    if store not in verifiers:
        raise StoreUnavailableError(f"The store is not configured: store={store}")
    return await verifiers[store].verify_receipt(receipt)


def get_or_create_purchase(
    session: Session, user_id: UUID, store: Store, transaction_id: str
) -> Purchase:
    """Of two accounts that insert at the same time, the unique constraint admits one."""
    key = {"user_id": user_id, "store": store, "transaction_id": transaction_id}
    session.execute(insert(Purchase).values(**key, status="pending").on_conflict_do_nothing())
    purchase = session.scalar(select(Purchase).filter_by(**key))
    if purchase is None:
        raise ApiError(HTTPStatus.CONFLICT, "receipt_used", "Another account has used the receipt")
    return purchase


def has_newer_status(verified: VerifiedPurchase, purchase: Purchase) -> bool:
    """A receipt from before a refund cannot undo it. Apple signs a later one to reverse it."""
    if verified.signed_at and purchase.signed_at and verified.signed_at != purchase.signed_at:
        return verified.signed_at > purchase.signed_at
    return STATUS_ORDER.index(verified.status) > STATUS_ORDER.index(purchase.status)


def record_purchase(
    session: Session, user_id: UUID, store: Store, verified: VerifiedPurchase
) -> PurchaseResponse:
    user = lock_user(session, user_id)
    purchase = get_or_create_purchase(session, user_id, store, verified.transaction_id)
    if has_newer_status(verified, purchase):
        purchase.status = verified.status
        purchase.signed_at = verified.signed_at
    if verified.price:
        purchase.amount = verified.price.amount
        purchase.currency = verified.price.currency

    has_paid = session.scalar(
        select(exists().where(Purchase.user_id == user_id, Purchase.status == "paid"))
    )
    user.entitlement = "full" if has_paid else "free"
    # The account's other devices read the entitlement when they sync.
    notify_subscribers(session, user_id)
    session.commit()
    return PurchaseResponse(status=purchase.status, entitlement=user.entitlement)
