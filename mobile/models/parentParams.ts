export interface ParentTabParams {
  Home: undefined;
  Activity: undefined;
  Spending: undefined;
}

export interface ParentStackParams {
  ChildDetail: { studentId: string };
  Receipt: { transactionId: string };
}
