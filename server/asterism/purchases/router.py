from fastapi import APIRouter

from asterism.auth.dependencies import DetachedUser
from asterism.database import AppDatabase
from asterism.purchases import service
from asterism.purchases.schemas import PurchaseRequest, PurchaseResponse
from asterism.purchases.verification import AppVerifiers

router = APIRouter(tags=["purchases"])


@router.post("/purchases")
async def record_purchase(
    request: PurchaseRequest, user: DetachedUser, database: AppDatabase, verifiers: AppVerifiers
) -> PurchaseResponse:
    """Verify a receipt and record it. A paid one unlocks the account. The call is idempotent."""
    verified = await service.verify_receipt(verifiers, request.store, request.receipt)
    return await database.run_in_session(service.record_purchase, user.id, request.store, verified)
