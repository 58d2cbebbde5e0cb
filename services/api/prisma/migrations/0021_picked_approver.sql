-- "approverId" follows whoever is asked or has decided, so the requester's pick is kept apart for a resubmission.
ALTER TABLE "Requisition"
  ADD "pickedApproverId" uuid,
  ADD FOREIGN KEY ("companyId", "pickedApproverId") REFERENCES "Member" ("companyId", id);

UPDATE "Requisition" SET "pickedApproverId" = "approverId" WHERE status IN ('pending_approval', 'rejected');
