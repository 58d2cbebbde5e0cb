export const GENERAL_SKILLS = `
Excel = Microsoft Excel = MS Excel; Word = Microsoft Word = MS Word; PowerPoint = Microsoft PowerPoint = MS PowerPoint
Outlook = Microsoft Outlook = MS Outlook; Microsoft Office = MS Office = Office 365 = Microsoft 365 = Pack Office = Pacote Office
Microsoft Access = MS Access; Microsoft Project = MS Project; Microsoft Teams = MS Teams; SharePoint; Visio
Google Workspace = G Suite; Google Sheets; Data entry = Dateneingabe = Saisie de données; Office management; Minute taking
Project management = Projektmanagement = Gestion de projet = Gestión de proyectos = Gestão de projetos = Gerenciamento de projetos
Product management; Programme management = Program management; Agile; Scrum; Kanban; PRINCE2; PMP; Six Sigma; Lean; Kaizen
Change management; Risk management = Risikomanagement = Gestion des risques = Gestión de riesgos = Gestão de riscos
Stakeholder management; Business analysis; Process improvement = Prozessoptimierung; Strategic planning; Operations management
Leadership = Führung = Liderazgo = Liderança; Team management = People management = Teamleitung = Gestión de equipos = Gestão de equipes
Communication = Kommunikation = Comunicación = Comunicação; Teamwork = Teamarbeit = Travail en équipe = Trabajo en equipo = Trabalho em equipe
Problem solving = Problemlösung = Résolution de problèmes = Resolución de problemas = Resolução de problemas
Time management = Zeitmanagement = Gestion du temps = Gestión del tiempo = Gestão do tempo; Critical thinking; Attention to detail
Public speaking; Mentoring = Mentorship; Coaching; Conflict resolution; Scheduling
Negotiation = Negotiating = Verhandlungsführung = Négociation = Negociación = Negociação
Sales = Vertrieb = Ventes = Ventas = Vendas; B2B sales; Account management; Business development; Lead generation; Cold calling
Prospecting; Upselling; CRM = Customer relationship management; Salesforce = SFDC; HubSpot; Microsoft Dynamics = Dynamics 365; SaaS
Customer service = Kundenservice = Kundendienst = Service client = Atención al cliente = Servicio al cliente = Atendimento ao cliente
Customer support; Customer success; Zendesk; Freshdesk; Intercom; Complaint handling; Call centre = Call center
Marketing; Digital marketing = Online-Marketing = Marketing digital; Content marketing; Email marketing; Social media = Redes sociales = Redes sociais = Réseaux sociaux
SEO = Search engine optimisation; SEM = Search engine marketing; PPC = Pay per click; Google Ads = AdWords; Google Analytics = GA4
Mailchimp; Marketo; Market research = Marktforschung; Brand management; Branding; Public relations; Copywriting; Proofreading
Technical writing; Translation; Event planning = Event management; Fundraising; Grant writing; E-commerce; Merchandising
Graphic design = Grafikdesign = Diseño gráfico = Design gráfico; Animation = Animación = Animação; Video editing; Photography; Typography
Accounting = Rechnungswesen = Comptabilité = Contabilidad = Contabilidade; Bookkeeping = Buchhaltung = Buchführung
Accounts payable = Kreditorenbuchhaltung = Cuentas por pagar = Contas a pagar; Accounts receivable = Debitorenbuchhaltung = Cuentas por cobrar = Contas a receber
Payroll = Lohnabrechnung = Gehaltsabrechnung = Paie = Nóminas = Folha de pagamento; Budgeting = Budget management = Budgetierung
Forecasting; Financial analysis = Finanzanalyse = Analyse financière = Análisis financiero = Análise financeira; Financial modelling
Financial reporting; FP&A; Auditing = Audit = Auditoría; Taxation; VAT; IFRS; GAAP; Reconciliation; Invoicing; Credit control; Treasury
QuickBooks; Xero; Sage; SAP; NetSuite; DATEV; ERP; Underwriting; AML = Anti-money laundering; KYC = Know your customer
Recruiting = Recruitment = Talent acquisition = Recrutement = Reclutamiento = Recrutamento; Onboarding; Employee relations
Human resources = HR = Personalwesen = Ressources humaines = Recursos humanos; Performance management; HRIS; Workday
Employment law = Labour law = Arbeitsrecht = Droit du travail = Derecho laboral; Contract management; Contract drafting; Litigation
Legal research; Compliance; GDPR = DSGVO = RGPD; Due diligence; Mergers and acquisitions = M&A
Logistics = Logistik = Logistique = Logística; Supply chain management = Supply chain; Procurement = Purchasing = Einkauf
Inventory management = Stock control = Inventory control = Gestion des stocks = Gestión de inventarios = Controle de estoque
Vendor management = Supplier management; Warehouse management; Order picking = Kommissionierung; Fleet management
Forklift = Forklift truck = Gabelstapler = Chariot élévateur = Carretilla elevadora = Empilhadeira
Quality assurance = QA = Qualitätssicherung; Quality control = Control de calidad = Controle de qualidade; ISO 9001; GMP
Health and safety = Occupational safety = Arbeitssicherheit; OSHA; Risk assessment; Preventive maintenance; Welding = Schweißen = Soudure = Soldadura = Soldagem
Carpentry; Plumbing; HVAC; Electrical installation; Blueprint reading; Machining; Construction management
Patient care = Patientenversorgung = Atención al paciente; Nursing = Krankenpflege = Soins infirmiers = Enfermería = Enfermagem
First aid = Erste Hilfe = Premiers secours = Primeros auxilios = Primeiros socorros; CPR = Cardiopulmonary resuscitation
BLS = Basic life support; ACLS = Advanced cardiac life support; Triage; Phlebotomy; Wound care; Medication administration
Infection control; Electronic health records = EHR = EMR = Electronic medical records; HIPAA; Medical coding; Clinical research
Elderly care = Elder care; Childcare; Safeguarding; Case management; Counselling; Physiotherapy = Physical therapy
Teaching; Tutoring; Lesson planning; Curriculum development = Curriculum design; Classroom management; Special education; Instructional design
Food safety = Food hygiene; HACCP; Menu planning; Food preparation; Catering; Bartending; Barista; Housekeeping; Cash handling
Point of sale = POS; Retail management; Loss prevention; Property management
English = Englisch = Anglais = Inglés; German = Deutsch = Allemand = Alemán = Alemão; French = Französisch = Français = Francés
Spanish = Spanisch = Espagnol = Español = Espanhol; Portuguese = Portugiesisch = Portugais = Portugués; Italian = Italienisch = Italien = Italiano
Dutch; Polish; Russian; Turkish; Arabic; Hindi; Mandarin; Japanese; Korean`;
