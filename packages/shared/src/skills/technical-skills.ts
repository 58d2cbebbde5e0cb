export const TECHNICAL_SKILLS = `
Python; Java; JavaScript = JS = ECMAScript = ES6; TypeScript = TS; C; C++ = CPP; C# = C Sharp; R = RStudio; Go = Golang
Rust; Ruby; PHP; Swift; Kotlin; Scala; Perl; Dart; Elixir; Haskell; Clojure; Lua; MATLAB; Objective-C; COBOL; Fortran
Visual Basic; VBA; Bash; PowerShell; Shell scripting; Solidity; VHDL; Verilog; LaTeX; HTML; CSS; Sass = SCSS; XML; JSON
React = ReactJS; React Native; Angular = AngularJS; Vue.js = Vue; Svelte; Next.js; Nuxt = NuxtJS; Node.js = Node
Express = ExpressJS; NestJS; jQuery; Redux; Tailwind CSS = Tailwind; Bootstrap; Webpack; Vite; Flutter; Electron
Django; Flask; FastAPI; Ruby on Rails = Rails = RoR; Laravel; Symfony; Spring = Spring Framework; Spring Boot; Hibernate
.NET = dotnet; ASP.NET; GraphQL; REST = RESTful; gRPC; Microservices; Android; iOS; SwiftUI; Unity = Unity3D
Unreal Engine = Unreal = UE4 = UE5; WordPress; Drupal; Shopify; Magento; OpenGL; CUDA
SQL = Structured Query Language; PostgreSQL = Postgres = psql; MySQL; MariaDB; SQL Server = MSSQL = Microsoft SQL Server
SQLite; Oracle; PL/SQL; T-SQL = Transact-SQL; NoSQL; MongoDB = Mongo; Redis; Elasticsearch; Cassandra; DynamoDB; Neo4j
Snowflake; BigQuery; Redshift; Databricks; dbt; Airflow = Apache Airflow; Spark = Apache Spark = PySpark; Hadoop
Kafka = Apache Kafka; RabbitMQ; ETL; Data warehousing = Data warehouse; Data modelling; Data engineering
AWS = Amazon Web Services; Azure = Microsoft Azure; Google Cloud = GCP = Google Cloud Platform; Firebase; Docker
Kubernetes = K8s; Terraform; Ansible; Helm; Jenkins; CI/CD = Continuous integration; Git; GitHub; GitLab; GitHub Actions
Linux; Unix; Windows Server; macOS; Nginx; Prometheus; Grafana; Splunk; Datadog; DevOps; VMware; Active Directory
TCP/IP; Cisco; Cybersecurity = Information security = InfoSec = IT security = IT-Sicherheit = Ciberseguridad = Cybersécurité
Penetration testing = Pentesting; ITIL; Technical support = IT support = Help desk = Soporte técnico = Suporte técnico
Test automation = Automated testing; Unit testing; TDD = Test-driven development; Selenium; Cypress; Playwright; Jest; JUnit; pytest
Machine learning = ML = Maschinelles Lernen = Apprentissage automatique = Aprendizaje automático = Aprendizado de máquina
Deep learning; Artificial intelligence = AI = Künstliche Intelligenz = Intelligence artificielle = Inteligencia artificial
NLP = Natural language processing; Computer vision; LLM = Large language models; TensorFlow; PyTorch; Keras
scikit-learn = sklearn; pandas; NumPy; SciPy; Matplotlib; OpenCV; Jupyter; Data science
Data analysis = Data analytics = Datenanalyse = Analyse de données = Análisis de datos = Análise de dados
Data visualisation; Statistics = Statistical analysis = Statistik = Statistiques = Estadística = Estatística; A/B testing
Tableau; Power BI; Looker; Qlik = QlikView = Qlik Sense; SAS; SPSS; Stata; Business intelligence
Figma; Sketch; Adobe XD; Photoshop = Adobe Photoshop; Illustrator = Adobe Illustrator; InDesign = Adobe InDesign
After Effects = Adobe After Effects; Premiere Pro = Adobe Premiere; Lightroom; Adobe Creative Suite = Adobe Creative Cloud
Final Cut Pro; Canva; Blender; Autodesk Maya; Cinema 4D; 3ds Max; UX design = User experience = UX; UI design = User interface design
User research; Wireframing = Wireframes; Prototyping; Accessibility = WCAG
AutoCAD; SolidWorks; CATIA; Revit; SketchUp; CAD = Computer-aided design; BIM; ANSYS; Simulink; PLC; SCADA; CNC; GIS; ArcGIS
Embedded systems; Robotics; Jira; Confluence; Trello; Asana; Notion; ServiceNow`;
