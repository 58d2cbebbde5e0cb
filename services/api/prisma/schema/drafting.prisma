/// The company's own words, which every posting carries as they are.
model PostingText {
  companyId        String @id @db.Uuid
  about            String
  benefits         String
  equalOpportunity String
}
