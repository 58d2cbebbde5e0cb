/** A pattern's alternatives, written with spaces or line breaks between them. `_` stands for a space. */
export function either(list: string): string {
  return `(?:${list.trim().split(/\s+/).join('|').replaceAll('_', '\\s+')})`;
}

/** Finds any of the alternatives as whole words, in folded text. */
export function anyOf(list: string): RegExp {
  return new RegExp(`(?<![a-z0-9])${either(list)}(?![a-z0-9])`);
}

export const JOB_WORDS = anyOf(`
  engineer developer programmer manager analyst designer consultant assistant specialist director officer
  coordinator administrator executive intern trainee teacher nurse accountant architect scientist technician
  representative supervisor advis[eo]r associate(?!.?s?_degree) auditor researcher lecturer professor tutor instructor clerk driver
  operator receptionist founder president head lead senior junior recruiter editor writer animator chef cashier
  electrician pharmacist therapist lawyer paralegal marketing sales software fellow employee worker staff owner freelancer? postdoc\\w*
  \\w*(?:entwickler|ingenieur|leiter|berater|mitarbeiter|assistent|manager|techniker|lehrer|bearbeiter)(?:in)?
  \\w*kauf(?:mann|frau) \\w*fachkraft praktikant(?:in)? werkstudent(?:in)?
  ingenieure? developpeu(?:r|se) responsable chargee? direct(?:eur|rice) assistante comptable stagiaire infirmiere?
  ingenier[oa] desarrolladora? gerente analista directora? asistente auxiliar tecnic[oa] enfermer[oa] disenadora?
  engenheir[oa] desenvolvedora? assistente coorde?i?nadora? estagiari[oa] consultora? vendedora? profes+ora?`);

export const SCHOOL_WORDS = anyOf(`
  universi\\w+ college school institut[eo]? academy polytechni\\w+ \\w*schule gymnasium ecole lycee facult\\w+
  faculdade escuela escola colegio`);
