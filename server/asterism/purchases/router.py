from typing import Annotated

from fastapi import APIRouter, Depends

from asterism.auth.dependencies import BearerClaims
from asterism.auth.sessions import authenticate_user
from asterism.database import AppDatabase
from asterism.purchases import service
from asterism.purchases.schemas import PurchaseRequest, PurchaseResponse
from asterism.purchases.verification import AppVerifiers
from asterism.users.models import User

router = APIRouter(tags=["purchases"])


async def authenticate_buyer(claims: BearerClaims, database: AppDatabase) -> User:
    """Unlike `CurrentUser`, hold no database connection while the store responds."""
    return await database.run_in_session(authenticate_user, claims)


Buyer = Annotated[User, Depends(authenticate_buyer)]


@router.post("/purchases")
async def record_purchase(
    request: PurchaseRequest, buyer: Buyer, database: AppDatabase, verifiers: AppVerifiers
) -> PurchaseResponse:
    """Verify a receipt and record it. A paid one unlocks the account. The call is idempotent."""
    verified = await service.verify_receipt(verifiers, request.store, request.receipt)
    return await database.run_in_session(service.record_purchase, buyer.id, request.store, verified)
